import { getWeekday, toEpochDay } from './localDates.ts';
import { isOverlapping, toTimeRange, type Schedule, type TimeRange } from './slots.ts';
import { getLocalEpochDay } from './timeZones.ts';

/** Returns whether any part of `lesson` lies outside the weekly rules or in a blackout. */
export function hasAvailabilityConflict(
  { timeZone, rules, blackouts }: Pick<Schedule, 'timeZone' | 'rules' | 'blackouts'>,
  lesson: TimeRange,
): boolean {
  const epochDay = getLocalEpochDay(lesson.startMs, timeZone);
  const windows = rules
    .filter((rule) => rule.weekday === getWeekday(epochDay))
    .map((rule) => toTimeRange(epochDay, rule, timeZone))
    .sort((first, second) => first.startMs - second.startMs);

  // Two adjacent windows can cover a lesson together.
  let coveredUntilMs = lesson.startMs;
  for (const window of windows) {
    if (window.startMs <= coveredUntilMs) coveredUntilMs = Math.max(coveredUntilMs, window.endMs);
  }
  return (
    coveredUntilMs < lesson.endMs ||
    blackouts.some((blackout) =>
      isOverlapping(toTimeRange(toEpochDay(blackout.date), blackout, timeZone), lesson),
    )
  );
}
