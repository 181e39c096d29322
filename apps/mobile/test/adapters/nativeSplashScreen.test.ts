import { NativeModules } from 'react-native';

NativeModules.RNBootSplash = { hide: jest.fn(async () => true) };
const { nativeSplashScreen } = jest.requireActual('../../src/adapters/nativeSplashScreen');

test('hides the native splash screen', () => {
  nativeSplashScreen.hide();

  expect(NativeModules.RNBootSplash.hide).toHaveBeenCalledTimes(1);
});
