export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** Half-open ranges of wall-clock hours. `night` continues past midnight. */
export const TIME_OF_DAY_HOURS: Record<TimeOfDay, { startHour: number; endHour: number }> = {
  morning: { startHour: 6, endHour: 12 },
  afternoon: { startHour: 12, endHour: 17 },
  evening: { startHour: 17, endHour: 22 },
  night: { startHour: 22, endHour: 6 },
};
