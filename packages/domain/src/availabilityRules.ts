import { toMinuteOfDay } from './localDates.ts';
import type { AvailabilityRule, Schedule } from './slots.ts';

function areRulesOverlapping(first: AvailabilityRule, second: AvailabilityRule): boolean {
  return (
    first.weekday === second.weekday &&
    first.startLocal < second.endLocal &&
    second.startLocal < first.endLocal
  );
}

export function hasOverlappingRules(rules: readonly AvailabilityRule[]): boolean {
  return rules.some((rule, index) =>
    rules.slice(index + 1).some((other) => areRulesOverlapping(rule, other)),
  );
}

/** Returns the rules of `weekday`, earliest first. */
export function listWeekdayRules(rules: readonly AvailabilityRule[], weekday: number): AvailabilityRule[] {
  return rules
    .filter((rule) => rule.weekday === weekday)
    .sort((first, second) => toMinuteOfDay(first.startLocal) - toMinuteOfDay(second.startLocal));
}

/** Returns `rules` with a copy of `sourceRule` on each of `weekdays`. A copy replaces the rules that it overlaps. */
export function copyRule(
  rules: readonly AvailabilityRule[],
  sourceRule: AvailabilityRule,
  weekdays: readonly number[],
): AvailabilityRule[] {
  const copies = weekdays.map((weekday) => ({ ...sourceRule, weekday }));
  return [...rules.filter((rule) => !copies.some((copy) => areRulesOverlapping(rule, copy))), ...copies];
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

/** Returns whether any of a class's windows is long enough for one lesson. */
export function hasWeeklySlots({ rules, durationMin }: Pick<Schedule, 'rules' | 'durationMin'>): boolean {
  return countWeeklySlots(rules, durationMin, 0) > 0;
}
