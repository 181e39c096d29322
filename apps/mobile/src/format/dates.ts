import { formatDayMonth, formatMonth, formatTime, type TimeFormat } from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';

/** `January 2027`, from `YYYY-MM` or `YYYY-MM-DD`. */
export function formatMonthYear(date: string): string {
  return `${formatMonth(date)} ${date.slice(0, 4)}`;
}

/** `19 Jan, 18:00` */
export function formatDayMonthTime(instant: Date, format: TimeFormat): string {
  return `${formatDayMonth(toLocalDateTime(instant, format.timeZone).date)}, ${formatTime(instant, format)}`;
}
