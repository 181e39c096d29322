import { expect, test } from 'vitest';
import { hasAvailabilityConflict } from './bookingConflicts.ts';

/** Monday 19:00–20:00 in New York, which is Tuesday in UTC. */
const LESSON = { startMs: Date.parse('2027-01-19T00:00:00Z'), endMs: Date.parse('2027-01-19T01:00:00Z') };
const timeZone = 'America/New_York';

function createRule(startLocal, endLocal, weekday = 1) {
  return { weekday, startLocal, endLocal };
}

test.each([
  ['fills a window', false, [createRule('19:00', '20:00')]],
  ['spans two adjacent windows', false, [createRule('19:30', '24:00'), createRule('18:00', '19:30')]],
  ['spans a gap between windows', true, [createRule('18:00', '19:15'), createRule('19:30', '21:00')]],
  ['starts before the window', true, [createRule('19:15', '21:00')]],
  ['ends after the window', true, [createRule('18:00', '19:45')]],
  ['is on another weekday', true, [createRule('00:00', '24:00', 2)]],
])('for a lesson that %s, the conflict is %s', (_description, hasConflict, rules) => {
  expect(hasAvailabilityConflict({ timeZone, rules, blackouts: [] }, LESSON)).toBe(hasConflict);
});

test.each([
  ['2027-01-18', '00:00', '24:00', true],
  ['2027-01-18', '19:45', '21:00', true],
  ['2027-01-18', '20:00', '21:00', false],
  ['2027-01-19', '00:00', '24:00', false],
])('for a blackout on %s from %s to %s, the conflict is %s', (date, startLocal, endLocal, hasConflict) => {
  const schedule = {
    timeZone,
    rules: [createRule('00:00', '24:00')],
    blackouts: [{ date, startLocal, endLocal }],
  };

  expect(hasAvailabilityConflict(schedule, LESSON)).toBe(hasConflict);
});
