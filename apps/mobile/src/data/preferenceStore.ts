import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Storage } from '../ports/Storage';

export type Appearance = 'system' | 'light' | 'dark';

/** Preferences of the device, which outlive a sign-out. */
interface Preferences {
  appearance: Appearance;
}

export type PreferenceStore = StoreApi<Preferences>;

export function createPreferenceStore(storage: Storage): PreferenceStore {
  return createStore(
    persist((): Preferences => ({ appearance: 'system' }), {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
    }),
  );
}
