import { expect, test } from 'vitest';
import {
  confirmBooking,
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  declineBooking,
  requestSlot,
} from '../support/bookingFactories.ts';
import {
  acceptReschedule,
  cancelBooking,
  createCompletedBooking,
  createProposedReschedule,
  createRenewableBooking,
  proposeReschedule,
  rejectReschedule,
  renewPayment,
  reviewBooking,
  runJobsAt,
} from '../support/lifecycleFactories.ts';
import { listDeliveredPushTypes, registerDevice } from '../support/notificationFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const HOUR_BEFORE_LESSON = '2027-01-18T22:00:00Z';

function confirmWithFault({ instructor, booking }, mode) {
  server.paymentGateway.failNextCall('capture', mode);
  return confirmBooking(instructor, booking);
}

/** Returns `<role>: <type>` for each push that `takeAction` causes. */
async function collectPushes(fixture, takeAction) {
  const dancerToken = await registerDevice(server, fixture.dancer);
  const instructorToken = await registerDevice(server, fixture.instructor, { platform: 'android' });

  await takeAction(fixture);

  return [
    ...(await listDeliveredPushTypes(server, dancerToken)).map((type) => `dancer: ${type}`),
    ...(await listDeliveredPushTypes(server, instructorToken)).map((type) => `instructor: ${type}`),
  ];
}

test.each([
  [
    'a request',
    ['instructor: booking_requested'],
    createBookableClass,
    ({ dancer, danceClass }) => requestSlot(dancer, danceClass),
  ],
  [
    'a confirmation',
    ['dancer: booking_confirmed'],
    createRequestedBooking,
    ({ instructor, booking }) => confirmBooking(instructor, booking),
  ],
  [
    'a decline',
    ['dancer: booking_declined'],
    createRequestedBooking,
    ({ instructor, booking }) => declineBooking(instructor, booking),
  ],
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
    ({ dancer, booking }) => cancelBooking(dancer, booking, 4800),
  ],
  [
    'the instructor’s cancellation',
    ['dancer: booking_cancelled'],
    createConfirmedBooking,
    ({ instructor, booking }) => cancelBooking(instructor, booking, 4800),
  ],
  [
    'a declined capture',
    ['dancer: payment_renewal_required'],
    createRequestedBooking,
    (fixture) => confirmWithFault(fixture, 'decline'),
  ],
  [
    'a capture that timed out',
    [],
    createRequestedBooking,
    (fixture) => confirmWithFault(fixture, 'timeout_before_commit'),
  ],
  [
    'a renewal',
    ['instructor: payment_renewed'],
    createRenewableBooking,
    ({ dancer, booking }) => renewPayment(dancer, booking),
  ],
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
    ({ instructor, reschedule }) => acceptReschedule(instructor, reschedule),
  ],
  [
    'a rejection',
    ['dancer: reschedule_rejected'],
    createProposedReschedule,
    ({ instructor, reschedule }) => rejectReschedule(instructor, reschedule),
  ],
  [
    'a withdrawal',
    ['instructor: reschedule_rejected'],
    createProposedReschedule,
    ({ dancer, reschedule }) => rejectReschedule(dancer, reschedule),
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
    ({ dancer, booking }) => reviewBooking(dancer, booking, { stars: 5 }),
  ],
])('%s pushes %j', async (_description, expectedPushes, createFixture, takeAction) => {
  const fixture = await createFixture(server);

  const pushes = await collectPushes(fixture, takeAction);

  expect(pushes).toEqual(expectedPushes);
});
