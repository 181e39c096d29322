import { NativeModules } from 'react-native';

const passwordsByService = new Map();
NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async ({ service }, _username, password) =>
    passwordsByService.set(service, password),
  getGenericPasswordForOptions: async ({ service }) =>
    passwordsByService.has(service) && { password: passwordsByService.get(service) },
  resetGenericPasswordForOptions: async ({ service }) => passwordsByService.delete(service),
};
const { keychainSecureStorage } = jest.requireActual('../../src/adapters/keychainSecureStorage');

test('keeps the value of each key apart', async () => {
  await keychainSecureStorage.setItem('session', 'first');
  await keychainSecureStorage.setItem('other', 'second');

  expect(await keychainSecureStorage.getItem('session')).toBe('first');
});

test('returns null for a removed key', async () => {
  await keychainSecureStorage.setItem('session', 'first');

  await keychainSecureStorage.removeItem('session');

  expect(await keychainSecureStorage.getItem('session')).toBeNull();
});
