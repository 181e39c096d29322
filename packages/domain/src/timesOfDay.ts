import { MINUTE_MS } from './durations.ts';
import { addDays } from './localDates.ts';
import { listOpenSlots, type Schedule } from './slots.ts';
import { getUtcOffsetMin, toLocalDateTime } from './timeZones.ts';

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'night'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** Half-open ranges of wall-clock hours. `night` continues past midnight. */
export const TIME_OF_DAY_HOURS: Record<TimeOfDay, { startHour: number; endHour: number }> = {
  morning: { startHour: 6, endHour: 12 },
  afternoon: { startHour: 12, endHour: 17 },
  evening: { startHour: 17, endHour: 22 },
  night: { startHour: 22, endHour: 6 },
};

/** Every UTC offset is a multiple of this, so a quarter hour lies in one time of day in every zone. */
const QUARTER_HOUR_MIN = 15;
export const QUARTER_HOURS_PER_DAY = 96;

/** Returns the quarter hour of the UTC day (0–95) of a wall-clock time, at the offset that `timeZone` has `now`. */
function toUtcQuarterHour(wallClockMin: number, timeZone: string, now: Date): number {
  const utcMin = wallClockMin - getUtcOffsetMin(now.getTime(), timeZone);
  return (Math.floor(utcMin / QUARTER_HOUR_MIN) + QUARTER_HOURS_PER_DAY) % QUARTER_HOURS_PER_DAY;
}

/** Returns the quarter hours of the UTC day that `timeOfDay` covers in `timeZone`. */
export function listTimeOfDayQuarterHours(timeOfDay: TimeOfDay, timeZone: string, now: Date): number[] {
  const { startHour, endHour } = TIME_OF_DAY_HOURS[timeOfDay];
  const durationMin = ((endHour - startHour + 24) % 24) * 60;
  return Array.from({ length: durationMin / QUARTER_HOUR_MIN }, (_value, index) =>
    toUtcQuarterHour(startHour * 60 + index * QUARTER_HOUR_MIN, timeZone, now),
  );
}

/** Returns the quarter hours of the UTC day in which the weekly rules start a slot, whether open or not. */
export function listStartQuarterHours(schedule: Schedule, now: Date): number[] {
  // In UTC, the instants of the slots are their wall-clock times.
  const weeklySchedule = { ...schedule, timeZone: 'UTC', blackouts: [], bookedRanges: [] };
  // The day after tomorrow is the first that lies wholly beyond the booking notice.
  const firstDate = addDays(toLocalDateTime(now, 'UTC').date, 2);
  const slots = listOpenSlots(weeklySchedule, firstDate, addDays(firstDate, 6), now);
  return [
    ...new Set(slots.map((slot) => toUtcQuarterHour(slot.startMs / MINUTE_MS, schedule.timeZone, now))),
  ];
}
