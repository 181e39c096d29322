import { addDays, getWeekday, toEpochDay, type LocalDate } from './localDates.ts';

/** A calendar month, as `YYYY-MM`. */
export type Month = string;

const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7);
}

export function addMonths(month: Month, monthCount: number): Month {
  const firstDay = new Date(`${month}-01T00:00:00Z`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return getMonth(firstDay.toISOString());
}

export function listWeekdays(firstWeekday: number): number[] {
  return DAY_INDEXES.map((dayIndex) => (firstWeekday + dayIndex) % 7);
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(toEpochDay(date)) - firstWeekday + 7) % 7));
}

/** Returns the whole weeks that cover `month`, each as seven dates. */
export function listMonthWeeks(month: Month, firstWeekday: number): LocalDate[][] {
  const weeks: LocalDate[][] = [];
  for (
    let start = getWeekStart(`${month}-01`, firstWeekday);
    getMonth(start) <= month;
    start = addDays(start, 7)
  ) {
    weeks.push(DAY_INDEXES.map((dayIndex) => addDays(start, dayIndex)));
  }
  return weeks;
}
