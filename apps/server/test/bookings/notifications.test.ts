import { expect, test } from 'vitest';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import {
  createCompletedBooking,
  createProposedReschedule,
  createRenewableBooking,
  proposeReschedule,
  runJobsAt,
} from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const HOUR_BEFORE_LESSON = '2027-01-18T22:00:00Z';

function postAs(role, action, body) {
  return (fixture) => fixture[role].post(`/v1/bookings/${fixture.booking.id}/${action}`, body);
}

function answerProposalAs(role, action) {
  return (fixture) => fixture[role].post(`/v1/reschedules/${fixture.reschedule.id}/${action}`);
}

function confirmWithFault(mode) {
  return (fixture) => {
    server.paymentGateway.failNextCall('capture', mode);
    return postAs('instructor', 'confirm')(fixture);
  };
}

function registerDevice(user) {
  return getSuccessBody(user.put('/v1/me/device-token', { token: user.id, platform: 'android' }));
}

/** Returns `<role>: <type>` for each push that `act` causes. */
async function collectPushes(fixture, act) {
  await server.jobQueue.drain();
  await registerDevice(fixture.dancer);
  await registerDevice(fixture.instructor);
  await act(fixture);
  await server.jobQueue.drain();
  return ['dancer', 'instructor'].flatMap((role) =>
    server.pushSender.listPushes(fixture[role].id).map((push) => `${role}: ${push.data.type}`),
  );
}

test.each([
  [
    'a request',
    ['instructor: booking_requested'],
    createBookableClass,
    ({ dancer, danceClass }) => requestSlot(dancer, danceClass),
  ],
  ['a confirmation', ['dancer: booking_confirmed'], createRequestedBooking, postAs('instructor', 'confirm')],
  ['a decline', ['dancer: booking_declined'], createRequestedBooking, postAs('instructor', 'decline')],
  [
    'an expiry',
    ['dancer: booking_expired', 'instructor: booking_expired'],
    createRequestedBooking,
    () => runJobsAt(server, HOUR_BEFORE_LESSON),
  ],
  [
    'the dancer’s cancellation',
    ['instructor: booking_cancelled'],
    createConfirmedBooking,
    postAs('dancer', 'cancel', { expectedRefundMinor: 4800 }),
  ],
  [
    'the instructor’s cancellation',
    ['dancer: booking_cancelled'],
    createConfirmedBooking,
    postAs('instructor', 'cancel', { expectedRefundMinor: 4800 }),
  ],
  [
    'a declined capture',
    ['dancer: payment_renewal_required'],
    createRequestedBooking,
    confirmWithFault('decline'),
  ],
  ['a capture that timed out', [], createRequestedBooking, confirmWithFault('timeout_before_commit')],
  ['a renewal', ['instructor: payment_renewed'], createRenewableBooking, postAs('dancer', 'renew-payment')],
  [
    'a proposal',
    ['instructor: reschedule_proposed'],
    createConfirmedBooking,
    ({ dancer, booking }) => proposeReschedule(dancer, booking),
  ],
  [
    'an acceptance',
    ['dancer: reschedule_accepted'],
    createProposedReschedule,
    answerProposalAs('instructor', 'accept'),
  ],
  [
    'a rejection',
    ['dancer: reschedule_rejected'],
    createProposedReschedule,
    answerProposalAs('instructor', 'reject'),
  ],
  [
    'a withdrawal',
    ['instructor: reschedule_rejected'],
    createProposedReschedule,
    answerProposalAs('dancer', 'reject'),
  ],
  [
    'a proposal’s expiry',
    ['dancer: reschedule_rejected', 'instructor: reschedule_rejected'],
    createProposedReschedule,
    () => runJobsAt(server, HOUR_BEFORE_LESSON),
  ],
  [
    'a review',
    ['instructor: review_received'],
    createCompletedBooking,
    postAs('dancer', 'review', { stars: 5 }),
  ],
])('%s pushes %j', async (_description, expectedPushes, createFixture, act) => {
  const fixture = await createFixture(server);

  const pushes = await collectPushes(fixture, act);

  expect(pushes).toEqual(expectedPushes);
});
