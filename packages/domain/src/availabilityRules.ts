import { toMinuteOfDay } from './localDates.ts';
import type { AvailabilityRule } from './slots.ts';

export function hasOverlappingRules(rules: readonly AvailabilityRule[]): boolean {
  return rules.some((rule, index) =>
    rules
      .slice(index + 1)
      .some(
        (other) =>
          other.weekday === rule.weekday &&
          other.startLocal < rule.endLocal &&
          rule.startLocal < other.endLocal,
      ),
  );
}

/** Returns the number of slots that `rules` yield in a week without a daylight-saving transition. */
export function countWeeklySlots(
  rules: readonly AvailabilityRule[],
  durationMin: number,
  bufferMin: number,
): number {
  return rules.reduce((slotCount, rule) => {
    const windowMin = toMinuteOfDay(rule.endLocal) - toMinuteOfDay(rule.startLocal);
    return slotCount + Math.floor((windowMin + bufferMin) / (durationMin + bufferMin));
  }, 0);
}
