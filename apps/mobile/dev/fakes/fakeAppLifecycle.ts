import type { AppLifecycle } from '../../src/ports/AppLifecycle';
import { createListenerSet } from './listenerSet';

export function createFakeAppLifecycle(): AppLifecycle & { setForeground: (isForeground: boolean) => void } {
  const listeners = createListenerSet<boolean>();
  let isForeground = true;
  return {
    isForeground: () => isForeground,
    subscribe: listeners.subscribe,
    setForeground(value) {
      isForeground = value;
      listeners.emit(value);
    },
  };
}
