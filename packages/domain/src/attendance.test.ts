import { expect, test } from 'vitest';
import { isNoShowClaimable } from './attendance.ts';

const parseTime = (time) => new Date(`2027-01-18T${time}Z`);

const LESSON = { status: 'confirmed', startUtc: parseTime('18:00'), endUtc: parseTime('19:00') };

function createAttendance(role, joinedAt, leftAt = null) {
  return { role, joinedAt: parseTime(joinedAt), leftAt: leftAt && parseTime(leftAt) };
}

const WAITING_DANCER = createAttendance('dancer', '17:50');

test.each([
  ['18:14:59.999', false],
  ['18:15:00.000', true],
  ['19:59:59.999', true],
  ['20:00:00.000', false],
])('for a dancer who waited alone, the claim at %s is %s', (now, isClaimable) => {
  expect(isNoShowClaimable(LESSON, [WAITING_DANCER], parseTime(now))).toBe(isClaimable);
});

test.each([
  ['17:50', '18:00:00.000', false],
  ['17:50', '18:00:00.001', true],
  ['18:14:59.999', '18:20', true],
  ['18:15:00.000', '18:20', false],
])('for a dancer who attended from %s to %s, the claim is %s', (joinedAt, leftAt, isClaimable) => {
  const attendances = [createAttendance('dancer', joinedAt, leftAt)];

  expect(isNoShowClaimable(LESSON, attendances, parseTime('18:45'))).toBe(isClaimable);
});

test.each([
  ['17:50', '18:00', true],
  ['18:14', '18:15', false],
  ['18:15', '18:24:59.999', true],
  ['18:15', '18:25:00.000', false],
  ['18:35', null, false],
])('with an instructor who attended from %s to %s, the claim is %s', (joinedAt, leftAt, isClaimable) => {
  const attendances = [WAITING_DANCER, createAttendance('instructor', joinedAt, leftAt)];

  expect(isNoShowClaimable(LESSON, attendances, parseTime('18:45'))).toBe(isClaimable);
});

test('sums the separate periods that both parties attended', () => {
  const attendances = [
    WAITING_DANCER,
    createAttendance('instructor', '18:20', '18:25'),
    createAttendance('instructor', '18:30', '18:35'),
  ];

  expect(isNoShowClaimable(LESSON, attendances, parseTime('18:45'))).toBe(false);
});

test('ignores the time that a late instructor spent alone', () => {
  const attendances = [createAttendance('dancer', '18:00', '18:16'), createAttendance('instructor', '18:20')];

  expect(isNoShowClaimable(LESSON, attendances, parseTime('18:45'))).toBe(true);
});

test('allows no claim on a cancelled booking', () => {
  const lesson = { ...LESSON, status: 'cancelled' };

  expect(isNoShowClaimable(lesson, [WAITING_DANCER], parseTime('18:45'))).toBe(false);
});
