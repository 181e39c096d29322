import { expect, test } from 'vitest';
import { copyRule, hasOverlappingRules, hasWeeklySlots } from './availabilityRules.ts';

const MONDAY_EVENING = { weekday: 1, startLocal: '18:00', endLocal: '20:00' };

test.each([
  [{ weekday: 1, startLocal: '19:59', endLocal: '21:00' }, true],
  [{ weekday: 1, startLocal: '20:00', endLocal: '21:00' }, false],
  [{ weekday: 2, startLocal: '18:00', endLocal: '20:00' }, false],
])('%j overlaps Monday 18:00–20:00: %s', (rule, isExpectedToOverlap) => {
  expect(hasOverlappingRules([MONDAY_EVENING, rule])).toBe(isExpectedToOverlap);
});

test('a copied rule replaces only the rules that it overlaps', () => {
  const rules = [
    { weekday: 2, startLocal: '09:00', endLocal: '10:00' },
    { weekday: 2, startLocal: '17:00', endLocal: '19:00' },
  ];

  expect(copyRule(rules, MONDAY_EVENING, [2])).toEqual([
    { weekday: 2, startLocal: '09:00', endLocal: '10:00' },
    { weekday: 2, startLocal: '18:00', endLocal: '20:00' },
  ]);
});

test('a class whose only window is shorter than a lesson has no weekly slots', () => {
  const rules = [{ weekday: 1, startLocal: '18:00', endLocal: '19:00' }];

  expect(hasWeeklySlots({ rules, durationMin: 90 })).toBe(false);
});
