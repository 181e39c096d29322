import { formatMonth } from '@eightcount/domain/timeLabels';

/** `January 2027`, from `YYYY-MM` or `YYYY-MM-DD`. */
export function formatMonthYear(date: string): string {
  return `${formatMonth(date)} ${date.slice(0, 4)}`;
}
