import { NativeModules } from 'react-native';

NativeModules.RNLocalize = {
  getTimeZone: () => 'Asia/Calcutta',
  uses24HourClock: () => false,
  getCurrencies: () => ['INR'],
  getCountry: jest.fn(() => 'IN'),
};
const { nativeLocalization } = jest.requireActual('../../src/adapters/nativeLocalization');

test('reads the device’s settings', () => {
  expect(nativeLocalization.getSettings()).toEqual({
    timeZone: 'Asia/Calcutta',
    uses24HourClock: false,
    firstWeekday: 0,
    currencies: ['INR'],
  });
});

test.each([
  ['US', 0],
  ['DE', 1],
  ['EG', 6],
])('starts the week in region %s on weekday %i', (region, expectedWeekday) => {
  NativeModules.RNLocalize.getCountry.mockReturnValueOnce(region);

  expect(nativeLocalization.getSettings().firstWeekday).toBe(expectedWeekday);
});
