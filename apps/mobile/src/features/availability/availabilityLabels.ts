import {
  getLastDate,
  hasEqualTimes,
  WHOLE_DAY,
  type BlackoutRange,
  type DateRange,
} from '@eightcount/domain/blackouts';
import { toMinuteOfDay } from '@eightcount/domain/localDates';
import type { LocalTimeRange } from '@eightcount/domain/slots';
import {
  formatDayMonth,
  formatMinuteOfDay,
  formatShortDate,
  WEEKDAY_NAMES,
} from '@eightcount/domain/timeLabels';
import { formatCount } from '../../format/counts';

/** `Monday` */
export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

/** `18:00–20:00`, `6 PM–8:30 PM` */
export function formatTimeRange({ startLocal, endLocal }: LocalTimeRange, uses24HourClock: boolean): string {
  const text = [startLocal, endLocal]
    .map((time) => formatMinuteOfDay(toMinuteOfDay(time), uses24HourClock))
    .join('–');
  return uses24HourClock ? text : text.replaceAll(':00', '');
}

/** `Sat 23 Jan`, `23 Jan – 27 Jan` */
export function formatDateRange(range: DateRange): string {
  return range.dayCount === 1
    ? formatShortDate(range.date)
    : `${formatDayMonth(range.date)} – ${formatDayMonth(getLastDate(range))}`;
}

/** `Sat 23 Jan`, `Sat 23 Jan, 12:00–14:00` */
export function formatBlackoutRange(range: BlackoutRange, uses24HourClock: boolean): string {
  const dates = formatDateRange(range);
  return hasEqualTimes(range, WHOLE_DAY) ? dates : `${dates}, ${formatTimeRange(range, uses24HourClock)}`;
}

/** `10 lessons of 60 min` */
export function formatLessonCount(slotCount: number, durationMin: number): string {
  return `${formatCount(slotCount, 'lesson')} of ${durationMin} min`;
}
