import { routes } from '@eightcount/contracts/routes';
import { expect, test } from 'vitest';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import {
  createCompletedBooking,
  createProposedReschedule,
  createRenewableBooking,
  createReviewedBooking,
} from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Valid for every route below, each of which ignores the fields of the others. */
const BODY = { expectedRefundMinor: 0, stars: 5, text: 'Thank you' };

function callRoute(user, { method, path }, { booking, reschedule, review }) {
  const url = path
    .replace('bookings/:id', `bookings/${booking.id}`)
    .replace('reschedules/:id', `reschedules/${reschedule?.id}`)
    .replace('reviews/:id', `reviews/${review?.id}`);
  return user[method.toLowerCase()](url, BODY);
}

test.each([
  ['confirmBooking', 'dancer', createRequestedBooking],
  ['declineBooking', 'dancer', createRequestedBooking],
  ['cancelBooking', 'instructor', createRequestedBooking],
  ['renewPayment', 'instructor', createRenewableBooking],
  ['acceptReschedule', 'dancer', createProposedReschedule],
  ['claimNoShow', 'instructor', createConfirmedBooking],
  ['saveInstructorNote', 'dancer', createCompletedBooking],
  ['createReview', 'instructor', createCompletedBooking],
  ['replyToReview', 'dancer', createReviewedBooking],
])('%s answers 403 to the %s', async (routeName, role, createBooking) => {
  const fixture = await createBooking(server);

  const response = await callRoute(fixture[role], routes[routeName], fixture);

  expect(response).toMatchObject({ status: 403, body: { error: { code: 'forbidden' } } });
});
