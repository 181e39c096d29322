import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { countWeeklySlots } from './availabilityRules.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.ts';
import { addDays, fromMinuteOfDay } from './localDates.ts';
import { getSlotStatus, listNextOpenSlots, listOpenSlots } from './slots.ts';
import { toLocalDateTime } from './timeZones.ts';

const QUARTER_HOUR_MIN = 15;
const QUARTER_HOURS_PER_DAY = 96;
const DAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Weeks with an offset transition: at 02:00, around midnight, of 30 minutes, and beside the date line. */
const TRANSITION_WEEKS = [
  { timeZone: 'America/New_York', from: '2027-03-10' },
  { timeZone: 'America/New_York', from: '2027-11-03' },
  { timeZone: 'America/Havana', from: '2027-03-10' },
  { timeZone: 'America/Havana', from: '2027-11-03' },
  { timeZone: 'America/Nuuk', from: '2027-03-24' },
  { timeZone: 'America/Santiago', from: '2027-03-31' },
  { timeZone: 'Australia/Lord_Howe', from: '2027-09-29' },
  { timeZone: 'Pacific/Chatham', from: '2027-09-22' },
];
const FIXED_OFFSET_WEEKS = [
  { timeZone: 'Asia/Kathmandu', from: '2027-02-01' },
  { timeZone: 'Pacific/Kiritimati', from: '2027-12-29' },
  { timeZone: 'Pacific/Pago_Pago', from: '2028-02-26' },
];

function toLocalTimeRange(startQuarterHour, endQuarterHour) {
  return {
    startLocal: fromMinuteOfDay(startQuarterHour * QUARTER_HOUR_MIN),
    endLocal: fromMinuteOfDay(endQuarterHour * QUARTER_HOUR_MIN),
  };
}

/** Ranges within one day that may touch but do not overlap. */
const dayRangesArbitrary = fc
  .uniqueArray(fc.nat(QUARTER_HOURS_PER_DAY), { maxLength: 8 })
  .map((boundaries) => boundaries.sort((first, second) => first - second))
  .chain((boundaries) =>
    fc.shuffledSubarray(boundaries.slice(1).map((end, index) => toLocalTimeRange(boundaries[index], end))),
  );

function createScenarioArbitrary({ timeZone, from }) {
  const fromMs = Date.parse(from);
  const durationArbitrary = fc.constantFrom(30, 45, 60, 90);
  const bookedRangeArbitrary = fc
    .tuple(fc.nat(7 * QUARTER_HOURS_PER_DAY), durationArbitrary)
    .map(([quarterHour, durationMin]) => {
      const startMs = fromMs + quarterHour * QUARTER_HOUR_MIN * MINUTE_MS;
      return { startMs, endMs: startMs + durationMin * MINUTE_MS };
    });
  return fc.record({
    from: fc.constant(from),
    now: fc.nat(3 * DAY_MS).map((elapsedMs) => new Date(fromMs - 2 * DAY_MS + elapsedMs)),
    schedule: fc.record({
      timeZone: fc.constant(timeZone),
      durationMin: durationArbitrary,
      bufferMin: fc.constantFrom(0, 10, 15, 60),
      rules: fc
        .array(dayRangesArbitrary, { minLength: 7, maxLength: 7 })
        .map((days) => days.flatMap((ranges, weekday) => ranges.map((range) => ({ ...range, weekday })))),
      blackouts: fc
        .tuple(fc.nat(6), dayRangesArbitrary)
        .map(([dayIndex, ranges]) => ranges.map((range) => ({ ...range, date: addDays(from, dayIndex) }))),
      bookedRanges: fc.array(bookedRangeArbitrary),
    }),
  });
}

function assertForAllScenarios(assertScenario, weeks = [...TRANSITION_WEEKS, ...FIXED_OFFSET_WEEKS]) {
  const scenarioArbitrary = fc.constantFrom(...weeks).chain(createScenarioArbitrary);
  return fc.assert(fc.property(scenarioArbitrary, assertScenario), { seed: 8, numRuns: 300 });
}

function listWeekSlots({ schedule, from, now }) {
  return listOpenSlots(schedule, from, addDays(from, 6), now);
}

test('each slot lasts the class’s duration', () =>
  assertForAllScenarios((scenario) => {
    const durationMs = scenario.schedule.durationMin * MINUTE_MS;

    expect(listWeekSlots(scenario).filter((slot) => slot.endMs - slot.startMs !== durationMs)).toEqual([]);
  }));

test('no slot starts before the previous one ends', () =>
  assertForAllScenarios((scenario) => {
    const slots = listWeekSlots(scenario);

    expect(slots.slice(1).filter((slot, index) => slot.startMs < slots[index].endMs)).toEqual([]);
  }));

test('no slot starts within 12 hours', () =>
  assertForAllScenarios((scenario) => {
    const earliestStartMs = scenario.now.getTime() + 12 * HOUR_MS;

    expect(listWeekSlots(scenario).filter((slot) => slot.startMs < earliestStartMs)).toEqual([]);
  }));

test('bookings remove exactly the slots that are closer to them than the buffer', () =>
  assertForAllScenarios((scenario) => {
    const { bookedRanges, bufferMin } = scenario.schedule;
    const getGapMs = (slot, range) => Math.max(slot.startMs - range.endMs, range.startMs - slot.endMs);
    const allSlots = listWeekSlots({ ...scenario, schedule: { ...scenario.schedule, bookedRanges: [] } });

    expect(listWeekSlots(scenario)).toEqual(
      allSlots.filter((slot) =>
        bookedRanges.every((range) => getGapMs(slot, range) >= bufferMin * MINUTE_MS),
      ),
    );
  }));

test('a blackout of a whole date removes exactly the slots that start on that date', () =>
  assertForAllScenarios((scenario) => {
    const { schedule } = scenario;
    const date = addDays(scenario.from, 4);
    const blackouts = [...schedule.blackouts, { date, startLocal: '00:00', endLocal: '24:00' }];

    expect(listWeekSlots({ ...scenario, schedule: { ...schedule, blackouts } })).toEqual(
      listWeekSlots(scenario).filter(
        (slot) => toLocalDateTime(new Date(slot.startMs), schedule.timeZone).date !== date,
      ),
    );
  }));

test('a week has the slots of its seven dates', () =>
  assertForAllScenarios((scenario) => {
    const dates = DAY_INDEXES.map((dayIndex) => addDays(scenario.from, dayIndex));

    expect(listWeekSlots(scenario)).toEqual(
      dates.flatMap((date) => listOpenSlots(scenario.schedule, date, date, scenario.now)),
    );
  }));

test('each listed slot has the status open', () =>
  assertForAllScenarios((scenario) => {
    const getStatus = (slot) => getSlotStatus(scenario.schedule, new Date(slot.startMs), scenario.now);

    expect(listWeekSlots(scenario).filter((slot) => getStatus(slot) !== 'open')).toEqual([]);
  }));

test('the next open slots are the first listed ones', () =>
  assertForAllScenarios(({ schedule, now }) => {
    expect(listNextOpenSlots(schedule, 3, now)).toEqual(
      listOpenSlots(schedule, '2026-01-01', '2030-01-01', now).slice(0, 3),
    );
  }));

test('a free week without a transition has the number of slots that countWeeklySlots returns', () =>
  assertForAllScenarios(({ schedule, from }) => {
    const slots = listWeekSlots({
      schedule: { ...schedule, blackouts: [], bookedRanges: [] },
      from,
      now: new Date(addDays(from, -2)),
    });

    expect(slots).toHaveLength(countWeeklySlots(schedule.rules, schedule.durationMin, schedule.bufferMin));
  }, FIXED_OFFSET_WEEKS));
