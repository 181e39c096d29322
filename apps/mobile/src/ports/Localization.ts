export interface LocaleSettings {
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** ISO 4217 codes, in order of preference. */
  currencies: string[];
}

export interface Localization {
  getSettings: () => LocaleSettings;
}
