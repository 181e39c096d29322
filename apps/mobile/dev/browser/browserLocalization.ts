import type { Localization } from '../../src/ports/Localization';

export const browserLocalization: Localization = {
  getSettings() {
    const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
    return {
      timeZone,
      uses24HourClock: !hour12,
      firstWeekday: navigator.language === 'en-US' ? 0 : 1,
      currencies: [],
    };
  },
};
