import { useStore } from 'zustand';
import type { LocaleSettings } from '../ports/Localization';
import { useServices } from './services';

/** Returns the device's zone and clock format. The result is a `TimeFormat` for "your time". */
export function useLocale(): LocaleSettings {
  return useStore(useServices().localeStore);
}
