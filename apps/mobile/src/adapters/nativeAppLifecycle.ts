import { AppState } from 'react-native';
import { createStore } from 'zustand';
import type { AppLifecycle } from '../ports/AppLifecycle';

/** iOS's `inactive` state, as under a permission dialog, counts as the foreground. */
export function createNativeAppLifecycle(): AppLifecycle {
  const store = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => store.setState(state !== 'background'));
  return { isForeground: store.getState, subscribe: store.subscribe };
}
