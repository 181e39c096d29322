import { formatLastMessageTime, formatLessonSummary, formatMessageDay } from './messageLabels';

const TODAY = '2027-01-12';
const BERLIN = { timeZone: 'Europe/Berlin', uses24HourClock: true };
const BOOKING = { startUtc: '2027-01-18T23:00:00Z', hasPendingReschedule: false };

test.each([
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-09', 'Saturday 9 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('labels the day %s as %s', (date, expectedLabel) => {
  expect(formatMessageDay(date, TODAY)).toBe(expectedLabel);
});

test.each([
  ['2027-01-11T23:00:00Z', '00:00'],
  ['2027-01-11T22:59:00Z', 'Yesterday'],
  ['2027-01-06T12:00:00Z', 'Wed'],
  ['2027-01-05T12:00:00Z', '5 Jan'],
  ['2026-12-24T12:00:00Z', '24 Dec 2026'],
])('labels a last message at %s as %s', (sentAt, expectedLabel) => {
  expect(formatLastMessageTime(new Date(sentAt), TODAY, BERLIN)).toBe(expectedLabel);
});

test.each([
  ['Salsa · No lesson booked', null],
  ['Salsa · Confirmed for Tue 19 Jan', { ...BOOKING, status: 'confirmed' }],
  ['Salsa · New time proposed', { ...BOOKING, status: 'confirmed', hasPendingReschedule: true }],
  ['Salsa · Completed 19 Jan', { ...BOOKING, status: 'completed' }],
])('summarizes a booking as "%s"', (expectedSummary, nearestBooking) => {
  expect(formatLessonSummary({ styleName: 'Salsa', nearestBooking }, 'Europe/Berlin')).toBe(expectedSummary);
});
