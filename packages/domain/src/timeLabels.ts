import { fromMinuteOfDay, getWeekday, toEpochDay, type LocalDate } from './localDates.ts';
import { getUtcOffsetMin, toInstantMs, toLocalDateTime } from './timeZones.ts';
import { addMs, DAY_MS, MINUTE_MS } from './durations.ts';

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

/** Cities whose IANA name is superseded or lacks its accents. */
const RENAMED_CITIES: Record<string, string> = {
  Bogota: 'Bogotá',
  Calcutta: 'Kolkata',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh',
  Sao_Paulo: 'São Paulo',
};

/** The zone and clock format in which a reader sees an instant. */
export interface TimeFormat {
  timeZone: string;
  uses24HourClock: boolean;
}

/** `America/New_York` gives `New York`. */
export function formatCity(timeZone: string): string {
  const city = timeZone.slice(timeZone.lastIndexOf('/') + 1);
  return RENAMED_CITIES[city] ?? city.replaceAll('_', ' ');
}

/** `GMT−5`, `GMT+5:30` */
export function formatUtcOffset(instant: Date, timeZone: string): string {
  const offsetMin = getUtcOffsetMin(instant.getTime(), timeZone);
  if (offsetMin === 0) return 'GMT';
  const hours = Math.floor(Math.abs(offsetMin) / 60);
  const minutes = Math.abs(offsetMin) % 60;
  return `GMT${offsetMin < 0 ? '−' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** `New York time (GMT−5)` */
export function formatZone(instant: Date, timeZone: string): string {
  return `${formatCity(timeZone)} time (${formatUtcOffset(instant, timeZone)})`;
}

/** `Monday` */
export function formatWeekday(date: LocalDate): string {
  return WEEKDAY_NAMES[getWeekday(toEpochDay(date))] ?? '';
}

/** `January`, from `YYYY-MM` or `YYYY-MM-DD`. */
export function formatMonth(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** `18 Jan` */
export function formatDayMonth(date: LocalDate): string {
  return `${Number(date.slice(8))} ${formatMonth(date).slice(0, 3)}`;
}

/** `Mon 18 Jan` */
export function formatShortDate(date: LocalDate): string {
  return `${formatWeekday(date).slice(0, 3)} ${formatDayMonth(date)}`;
}

/** `Monday 18 January` */
export function formatLongDate(date: LocalDate): string {
  return `${formatWeekday(date)} ${Number(date.slice(8))} ${formatMonth(date)}`;
}

/** `18:00` or `6:00 PM` */
export function formatMinuteOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  if (uses24HourClock) return fromMinuteOfDay(minuteOfDay);

  const hours = Math.floor(minuteOfDay / 60);
  const minutes = String(minuteOfDay % 60).padStart(2, '0');
  return `${hours % 12 || 12}:${minutes} ${hours % 24 < 12 ? 'AM' : 'PM'}`;
}

/** Returns whether the wall-clock time of `instant` occurs twice, because the zone's offset decreases. */
function isRepeatedTime(instant: Date, timeZone: string): boolean {
  const instantMs = instant.getTime();
  const laterOffsetMin = getUtcOffsetMin(instantMs + DAY_MS, timeZone);
  const decreaseMin = getUtcOffsetMin(instantMs - DAY_MS, timeZone) - laterOffsetMin;
  if (decreaseMin <= 0) return false;

  const { date, minuteOfDay } = toLocalDateTime(instant, timeZone);
  const firstOccurrenceMs = toInstantMs(toEpochDay(date), minuteOfDay, timeZone);
  const secondOccurrence = new Date(firstOccurrenceMs + decreaseMin * MINUTE_MS);
  return toLocalDateTime(secondOccurrence, timeZone).minuteOfDay === minuteOfDay;
}

/** `18:00`. A wall-clock time that occurs twice on its date also names its offset: `01:00 GMT−4`. */
export function formatTime(instant: Date, { timeZone, uses24HourClock }: TimeFormat): string {
  const time = formatMinuteOfDay(toLocalDateTime(instant, timeZone).minuteOfDay, uses24HourClock);
  return isRepeatedTime(instant, timeZone) ? `${time} ${formatUtcOffset(instant, timeZone)}` : time;
}

/** `Mon 18:00` */
export function formatWeekdayTime(instant: Date, format: TimeFormat): string {
  const { date } = toLocalDateTime(instant, format.timeZone);
  return `${formatWeekday(date).slice(0, 3)} ${formatTime(instant, format)}`;
}

/** `Mon 18 Jan, 18:00` */
export function formatDateTime(instant: Date, format: TimeFormat): string {
  const { date } = toLocalDateTime(instant, format.timeZone);
  return `${formatShortDate(date)}, ${formatTime(instant, format)}`;
}

/** Like `formatDateTime`, except that midnight reads as 23:59 of the day before. */
export function formatDeadline(deadline: Date, format: TimeFormat): string {
  const isMidnight = toLocalDateTime(deadline, format.timeZone).minuteOfDay === 0;
  return formatDateTime(isMidnight ? addMs(deadline, -MINUTE_MS) : deadline, format);
}
