import { createMmkvStorage } from '../../src/adapters/mmkvStorage';

// Under Jest, react-native-mmkv uses its own in-memory mock and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));

test('reads a stored value', () => {
  const storage = createMmkvStorage();
  storage.setItem('preferences', '{}');

  expect(storage.getItem('preferences')).toBe('{}');
});

test('returns null for a removed key', () => {
  const storage = createMmkvStorage();
  storage.setItem('preferences', '{}');

  storage.removeItem('preferences');

  expect(storage.getItem('preferences')).toBeNull();
});
