import { expect, test } from 'vitest';
import { DAY_MS } from './durations.ts';
import { toEpochDay, toMinuteOfDay } from './localDates.ts';
import { getUtcOffsetMin, isTimeZone, listCityTimeZones, toInstantMs } from './timeZones.ts';

// This test reads the system clock on purpose. When it fails, update moment-timezone.
test('the zone data has daylight-saving time for next year', () => {
  const nextJulyMs = Date.UTC(new Date().getUTCFullYear() + 1, 6, 1);

  expect(getUtcOffsetMin(nextJulyMs, 'America/New_York')).not.toBe(
    getUtcOffsetMin(nextJulyMs - 180 * DAY_MS, 'America/New_York'),
  );
});

test.each(['Asia/Calcutta', 'Asia/Kolkata', 'Europe/Kiev', 'Europe/Kyiv', 'UTC'])(
  'accepts the zone %s',
  (name) => {
    expect(isTimeZone(name)).toBe(true);
  },
);

test.each(['Mars/Olympus', 'europe/berlin', '+02:00', ''])('refuses the zone "%s"', (name) => {
  expect(isTimeZone(name)).toBe(false);
});

test('throws for an unknown zone instead of using UTC', () => {
  expect(() => getUtcOffsetMin(0, 'Mars/Olympus')).toThrow('timeZone Mars/Olympus is not an IANA time zone');
});

test('lists a renamed city once', () => {
  expect(listCityTimeZones().filter((name) => /Kolkata|Calcutta/.test(name))).toEqual(['Asia/Kolkata']);
});

test.each([
  ['moves a skipped time forward', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['takes the first occurrence of a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
  ['reads 24:00 as the start of the next date', '2027-03-14', '24:00', '2027-03-15T04:00Z'],
])('%s', (_title, date, time, expectedInstant) => {
  expect(toInstantMs(toEpochDay(date), toMinuteOfDay(time), 'America/New_York')).toBe(
    Date.parse(expectedInstant),
  );
});
