import { NativeModules } from 'react-native';

const triggeredTypes = [];
NativeModules.RNHapticFeedback = { trigger: (type) => triggeredTypes.push(type) };
const { nativeHaptics } = jest.requireActual('../../src/adapters/nativeHaptics');

test('passes the effect to the native module', () => {
  nativeHaptics.trigger('notificationSuccess');

  expect(triggeredTypes).toEqual(['notificationSuccess']);
});
