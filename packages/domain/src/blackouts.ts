import { addDays, type LocalDate } from './localDates.ts';
import type { Blackout, LocalTimeRange } from './slots.ts';

export const WHOLE_DAY: LocalTimeRange = { startLocal: '00:00', endLocal: '24:00' };

/** `dayCount` consecutive dates, starting with `date`. */
export interface DateRange {
  date: LocalDate;
  dayCount: number;
}

/** Blackouts with the same times on consecutive dates. */
export type BlackoutRange = DateRange & LocalTimeRange;

export function hasEqualTimes(first: LocalTimeRange, second: LocalTimeRange): boolean {
  return first.startLocal === second.startLocal && first.endLocal === second.endLocal;
}

export function getLastDate({ date, dayCount }: DateRange): LocalDate {
  return addDays(date, dayCount - 1);
}

/** Joins `blackouts`, which are sorted by date, into ranges. */
export function groupBlackouts(blackouts: readonly Blackout[]): BlackoutRange[] {
  const ranges: BlackoutRange[] = [];
  for (const blackout of blackouts) {
    const adjacentRange = ranges.find(
      (range) => hasEqualTimes(range, blackout) && addDays(range.date, range.dayCount) === blackout.date,
    );
    if (adjacentRange) adjacentRange.dayCount += 1;
    else ranges.push({ ...blackout, dayCount: 1 });
  }
  return ranges;
}
