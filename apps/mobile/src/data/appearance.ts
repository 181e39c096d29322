import { useStore } from 'zustand';
import type { Appearance } from './preferenceStore';
import { useServices } from './services';

export function useAppearance(): { appearance: Appearance; setAppearance: (appearance: Appearance) => void } {
  const { preferenceStore } = useServices();
  return {
    appearance: useStore(preferenceStore, (preferences) => preferences.appearance),
    setAppearance: (appearance) => preferenceStore.setState({ appearance }),
  };
}
