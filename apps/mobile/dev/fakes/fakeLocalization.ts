import type { LocaleSettings, Localization } from '../../src/ports/Localization';

export function createFakeLocalization(): Localization & {
  updateSettings: (changes: Partial<LocaleSettings>) => void;
} {
  let settings: LocaleSettings = {
    timeZone: 'Europe/Berlin',
    uses24HourClock: true,
    firstWeekday: 1,
    currencies: ['EUR'],
  };
  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
