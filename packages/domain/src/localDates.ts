import { DAY_MS } from './durations.ts';

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A wall-clock time, as `HH:mm`. `24:00` is the end of the day. */
export type LocalTime = string;

const EPOCH_WEEKDAY = 4;

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(`${date}T00:00:00Z`) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Returns the number of dates from `firstDate` to `lastDate`, inclusive. */
export function countDates(firstDate: LocalDate, lastDate: LocalDate): number {
  return toEpochDay(lastDate) - toEpochDay(firstDate) + 1;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(epochDay: number): number {
  return (epochDay + EPOCH_WEEKDAY) % 7;
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function fromMinuteOfDay(minuteOfDay: number): LocalTime {
  const hours = String(Math.floor(minuteOfDay / 60)).padStart(2, '0');
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours}:${minutes}`;
}
