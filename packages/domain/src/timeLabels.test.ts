import { expect, test } from 'vitest';
import {
  formatCity,
  formatDeadline,
  formatMinuteOfDay,
  formatTime,
  formatUtcOffset,
  formatWeekdayTime,
} from './timeLabels.ts';

test.each([
  ['2027-03-08T23:00Z', 'Europe/Berlin', 'Tue 00:00'],
  ['2027-03-15T22:00Z', 'Europe/Berlin', 'Mon 23:00'],
  ['2027-03-08T23:00Z', 'America/New_York', 'Mon 18:00'],
  ['2027-03-15T22:00Z', 'America/New_York', 'Mon 18:00'],
  ['2027-01-31T20:00Z', 'Pacific/Auckland', 'Mon 09:00'],
  ['2027-01-31T20:00Z', 'America/Los_Angeles', 'Sun 12:00'],
])('labels %s in %s as %s', (instant, timeZone, expectedLabel) => {
  expect(formatWeekdayTime(new Date(instant), { timeZone, uses24HourClock: true })).toBe(expectedLabel);
});

test.each([
  ['2027-11-07T04:00Z', '00:00'],
  ['2027-11-07T05:00Z', '01:00 GMT−4'],
  ['2027-11-07T06:00Z', '01:00 GMT−5'],
  ['2027-11-07T07:00Z', '02:00'],
])('labels %s, around New York’s repeated hour, as %s', (instant, expectedLabel) => {
  expect(formatTime(new Date(instant), { timeZone: 'America/New_York', uses24HourClock: true })).toBe(
    expectedLabel,
  );
});

test.each([
  [0, '12:00 AM'],
  [750, '12:30 PM'],
  [1080, '6:00 PM'],
  [1440, '12:00 AM'],
])('labels minute %i as %s on a 12-hour clock', (minuteOfDay, expectedLabel) => {
  expect(formatMinuteOfDay(minuteOfDay, false)).toBe(expectedLabel);
});

test('labels a midnight deadline as 23:59 of the day before', () => {
  const format = { timeZone: 'Europe/Berlin', uses24HourClock: true };

  expect(formatDeadline(new Date('2027-01-17T23:00Z'), format)).toBe('Sun 17 Jan, 23:59');
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['Asia/Calcutta', 'Kolkata'],
  ['Europe/Kiev', 'Kyiv'],
])('names %s as %s', (timeZone, expectedCity) => {
  expect(formatCity(timeZone)).toBe(expectedCity);
});

test.each([
  ['Europe/London', 'GMT'],
  ['Asia/Kolkata', 'GMT+5:30'],
  ['America/St_Johns', 'GMT−3:30'],
])('labels the January offset of %s as %s', (timeZone, expectedLabel) => {
  expect(formatUtcOffset(new Date('2027-01-12T14:00Z'), timeZone)).toBe(expectedLabel);
});
