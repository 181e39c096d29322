import { expect, test } from 'vitest';
import { getBookingActions } from './bookingActions.ts';

const BOOKING = {
  paymentRenewalRequired: false,
  startUtc: new Date('2027-01-18T23:00:00Z'),
  endUtc: new Date('2027-01-19T00:00:00Z'),
  expiresAt: new Date('2027-01-15T14:00:00Z'),
  rescheduleCount: 0,
  hasPendingReschedule: false,
  hasReview: false,
};

const BEFORE_LESSON = '2027-01-12T14:00:00Z';
const AFTER_LESSON = '2027-01-20T14:00:00Z';

test.each([
  ['requested', 'dancer', BEFORE_LESSON, ['cancel']],
  ['requested', 'instructor', BEFORE_LESSON, ['confirm', 'decline']],
  ['confirmed', 'dancer', BEFORE_LESSON, ['cancel', 'reschedule']],
  ['confirmed', 'instructor', BEFORE_LESSON, ['cancel', 'reschedule']],
  ['declined', 'dancer', BEFORE_LESSON, []],
  ['declined', 'instructor', BEFORE_LESSON, []],
  ['expired', 'dancer', AFTER_LESSON, []],
  ['expired', 'instructor', AFTER_LESSON, []],
  ['cancelled', 'dancer', BEFORE_LESSON, []],
  ['cancelled', 'instructor', AFTER_LESSON, []],
  ['completed', 'dancer', AFTER_LESSON, ['review']],
  ['completed', 'instructor', AFTER_LESSON, ['writeNote']],
])('a booking that is %s offers the %s, at %s, %j', (status, role, now, expectedActions) => {
  const actions = getBookingActions({ ...BOOKING, status }, role, new Date(now));

  expect(Object.keys(actions).filter((action) => actions[action] === 'enabled')).toEqual(expectedActions);
});

test.each([
  ['confirm', 'instructor', '2027-01-15T13:59:59.999Z', 'enabled', 'requested'],
  ['confirm', 'instructor', '2027-01-15T14:00:00.000Z', 'request_expired', 'requested'],
  ['reschedule', 'dancer', '2027-01-17T23:00:00.000Z', 'enabled', 'confirmed'],
  ['reschedule', 'dancer', '2027-01-17T23:00:00.001Z', 'reschedule_window_closed', 'confirmed'],
  ['join', 'dancer', '2027-01-18T22:49:59.999Z', 'join_window_not_open', 'confirmed'],
  ['join', 'dancer', '2027-01-18T22:50:00.000Z', 'enabled', 'confirmed'],
  ['join', 'dancer', '2027-01-18T23:59:59.999Z', 'enabled', 'confirmed'],
  ['join', 'dancer', '2027-01-19T00:00:00.000Z', 'join_window_closed', 'confirmed'],
  ['cancel', 'dancer', '2027-01-18T22:59:59.999Z', 'enabled', 'confirmed'],
  ['cancel', 'dancer', '2027-01-18T23:00:00.000Z', 'lesson_started', 'confirmed'],
  ['cancel', 'instructor', '2027-01-19T00:59:59.999Z', 'enabled', 'confirmed'],
  ['cancel', 'instructor', '2027-01-19T01:00:00.000Z', 'wrong_status', 'confirmed'],
  ['writeNote', 'instructor', '2027-01-18T22:59:59.999Z', 'lesson_not_started', 'confirmed'],
  ['writeNote', 'instructor', '2027-01-18T23:00:00.000Z', 'enabled', 'confirmed'],
])('%s by the %s at %s is %s', (action, role, now, expectedState, status) => {
  expect(getBookingActions({ ...BOOKING, status }, role, new Date(now))[action]).toBe(expectedState);
});

test.each([
  ['reschedule', 'dancer', { status: 'confirmed', rescheduleCount: 1 }, 'enabled'],
  ['reschedule', 'dancer', { status: 'confirmed', rescheduleCount: 2 }, 'reschedule_limit_reached'],
  ['reschedule', 'dancer', { status: 'confirmed', hasPendingReschedule: true }, 'reschedule_pending'],
  ['renewPayment', 'dancer', { status: 'requested', paymentRenewalRequired: true }, 'enabled'],
  [
    'confirm',
    'instructor',
    { status: 'requested', paymentRenewalRequired: true },
    'payment_renewal_required',
  ],
  ['review', 'dancer', { status: 'completed', hasReview: true }, 'review_exists'],
])('%s by the %s of a booking with %j is %s', (action, role, fields, expectedState) => {
  expect(getBookingActions({ ...BOOKING, ...fields }, role, new Date(BEFORE_LESSON))[action]).toBe(
    expectedState,
  );
});
