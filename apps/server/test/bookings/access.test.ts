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
import { createInstructor } from '../support/userFactories.ts';

const server = await startTestServer();

/** Valid for every route below, each of which ignores the fields of the others. */
const BODY = { expectedRefundMinor: 0, newStartUtc: '2027-01-21T23:00:00Z', stars: 5, text: 'Thank you' };
const QUERY = '?from=2027-01-18&to=2027-01-19';

const PARTICIPANT_ROUTES = Object.values(routes).filter(({ path }) =>
  /^\/v1\/(bookings|reschedules)\/:id/.test(path),
);

function callRoute(user, { method, path }, { booking, reschedule, review }) {
  const url = path
    .replace('bookings/:id', `bookings/${booking.id}`)
    .replace('reschedules/:id', `reschedules/${reschedule?.id}`)
    .replace('reviews/:id', `reviews/${review?.id}`);
  return user[method.toLowerCase()](url + QUERY, BODY);
}

test.each(PARTICIPANT_ROUTES)('$method $path answers 404 to a third user', async (route) => {
  const fixture = await createProposedReschedule(server);

  const response = await callRoute(await createInstructor(server), route, fixture);

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } });
});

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
