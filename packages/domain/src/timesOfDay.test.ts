import { expect, test } from 'vitest';
import { listStartQuarterHours, listTimeOfDayQuarterHours } from './timesOfDay.ts';

const NOW = new Date('2027-01-12T14:00:00Z');

test.each([
  ['morning', 'Europe/Berlin', 20, 43],
  ['night', 'Europe/Berlin', 84, 19],
  ['morning', 'Asia/Kathmandu', 1, 24],
  ['evening', 'America/Los_Angeles', 4, 23],
] as const)(
  'the %s in %s runs from UTC quarter hour %i to %i',
  (timeOfDay, timeZone, firstQuarterHour, lastQuarterHour) => {
    const quarterHours = listTimeOfDayQuarterHours(timeOfDay, timeZone, NOW);

    expect([quarterHours[0], quarterHours.at(-1)]).toEqual([firstQuarterHour, lastQuarterHour]);
  },
);

test.each([
  ['America/New_York', 60, [92, 0]],
  ['Asia/Kolkata', 45, [50, 53]],
])(
  '18:00–20:00 in %s starts %i-minute slots in the UTC quarter hours %j',
  (timeZone, durationMin, expectedQuarterHours) => {
    const rules = [{ weekday: 1, startLocal: '18:00', endLocal: '20:00' }];
    const schedule = { timeZone, durationMin, rules, bufferMin: 0, blackouts: [], bookedRanges: [] };

    expect(listStartQuarterHours(schedule, NOW)).toEqual(expectedQuarterHours);
  },
);
