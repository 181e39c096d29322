import { formatCountdown } from './countdowns';

test.each([
  ['2027-01-18T21:30:00Z', '6 days 7 h'],
  ['2027-01-13T14:00:00Z', '1 day'],
  ['2027-01-12T19:12:00Z', '5 h 12 min'],
  ['2027-01-12T14:00:01Z', '1 min'],
  ['2027-01-12T13:00:00Z', '0 min'],
])('formats the time until %s as %s', (deadline, expected) => {
  expect(formatCountdown(new Date(deadline), new Date('2027-01-12T14:00:00Z'))).toBe(expected);
});
