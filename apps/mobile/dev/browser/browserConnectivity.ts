import type { Connectivity } from '../../src/ports/Connectivity';
import { createListenerSet } from '../fakes/listenerSet';

export function createBrowserConnectivity(): Connectivity {
  const listeners = createListenerSet<boolean>();
  window.addEventListener('online', () => listeners.emit(true));
  window.addEventListener('offline', () => listeners.emit(false));
  return {
    isOnline: () => navigator.onLine,
    subscribe: listeners.subscribe,
    refresh: () => Promise.resolve(),
  };
}
