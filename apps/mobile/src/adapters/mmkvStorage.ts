import { createMMKV } from 'react-native-mmkv';
import type { Storage } from '../ports/Storage';

export function createMmkvStorage(): Storage {
  const mmkv = createMMKV();
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
  };
}
