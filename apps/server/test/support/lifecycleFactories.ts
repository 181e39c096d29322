// These use the /dev routes, so that they also accept a server in another process.
import { getCompletesAt } from '@eightcount/domain/bookingDeadlines';
import {
  confirmBooking,
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  declineBooking,
  requestSlot,
} from './bookingFactories.ts';
import { getSuccessBody } from './httpClient.ts';
import { createDancer } from './userFactories.ts';

/** Wednesday 18:00 in New York. */
const PROPOSED_START = '2027-01-20T23:00:00.000Z';

/** Runs the jobs at `now`, and leaves the clock there. */
export async function runJobsAt(server, now) {
  await getSuccessBody(server.anonymous.put('/dev/clock', { now }));
  await getSuccessBody(server.anonymous.post('/dev/jobs/run'));
}

export function reloadBooking(user, booking) {
  return getSuccessBody(user.get(`/v1/bookings/${booking.id}`));
}

export function cancelBooking(user, booking, expectedRefundMinor) {
  return user.post(`/v1/bookings/${booking.id}/cancel`, { expectedRefundMinor });
}

export function proposeReschedule(user, booking, newStartUtc = PROPOSED_START) {
  return user.post(`/v1/bookings/${booking.id}/reschedules`, { newStartUtc });
}

export function acceptReschedule(user, reschedule) {
  return user.post(`/v1/reschedules/${reschedule.id}/accept`);
}

export function rejectReschedule(user, reschedule) {
  return user.post(`/v1/reschedules/${reschedule.id}/reject`);
}

export function renewPayment(user, booking) {
  return user.post(`/v1/bookings/${booking.id}/renew-payment`);
}

export function saveInstructorNote(user, booking, text) {
  return user.put(`/v1/bookings/${booking.id}/instructor-note`, { text });
}

export function reviewBooking(user, booking, fields) {
  return user.post(`/v1/bookings/${booking.id}/review`, fields);
}

export function replyToReview(user, review, text) {
  return user.post(`/v1/reviews/${review.id}/reply`, { text });
}

/** The dancer proposes `newStartUtc`, and the instructor accepts. */
export async function rescheduleBooking({ instructor, dancer, booking }, newStartUtc) {
  const reschedule = await getSuccessBody(proposeReschedule(dancer, booking, newStartUtc));
  await getSuccessBody(acceptReschedule(instructor, reschedule));
}

/** Returns another confirmed booking between the parties of a fixture. */
export async function addConfirmedBooking({ instructor, dancer, danceClass }, startUtc) {
  const request = await getSuccessBody(requestSlot(dancer, danceClass, { startUtc }));
  return getSuccessBody(confirmBooking(instructor, request));
}

async function reloadFixture(fixture) {
  return { ...fixture, booking: await reloadBooking(fixture.dancer, fixture.booking) };
}

export async function createDeclinedBooking(server, requestFields = {}) {
  const fixture = await createRequestedBooking(server, requestFields);
  await getSuccessBody(declineBooking(fixture.instructor, fixture.booking));
  return reloadFixture(fixture);
}

/** Leaves the clock at the booking's `expiresAt`. */
export async function createExpiredBooking(server, requestFields = {}) {
  const fixture = await createRequestedBooking(server, requestFields);
  await runJobsAt(server, fixture.booking.expiresAt);
  return reloadFixture(fixture);
}

/** Creates a confirmed booking that the dancer cancelled with a full refund. */
export async function createCancelledBooking(server, requestFields = {}) {
  const fixture = await createConfirmedBooking(server, requestFields);
  await getSuccessBody(cancelBooking(fixture.dancer, fixture.booking, fixture.booking.priceMinor));
  return reloadFixture(fixture);
}

/** Leaves the clock at the booking's completion, one hour after its end. */
export async function createCompletedBooking(server, requestFields = {}) {
  const fixture = await createConfirmedBooking(server, requestFields);
  await runJobsAt(server, getCompletesAt(new Date(fixture.booking.endUtc)).toISOString());
  return reloadFixture(fixture);
}

/** Creates a request whose capture was declined. */
export async function createRenewableBooking(server, requestFields = {}) {
  const fixture = await createRequestedBooking(server, requestFields);
  await getSuccessBody(server.anonymous.put('/dev/payment-fault', { operation: 'capture', mode: 'decline' }));
  await confirmBooking(fixture.instructor, fixture.booking);
  return reloadFixture(fixture);
}

/** Creates a confirmed booking with a pending proposal, which is returned as `reschedule`. */
export async function createProposedReschedule(
  server,
  { proposerRole = 'dancer', newStartUtc = PROPOSED_START } = {},
) {
  const fixture = await createConfirmedBooking(server);
  const reschedule = await getSuccessBody(
    proposeReschedule(fixture[proposerRole], fixture.booking, newStartUtc),
  );
  return reloadFixture({ ...fixture, reschedule });
}

/** Creates a completed booking with a review, which is returned as `review`. */
export async function createReviewedBooking(server, { stars = 5, text = 'I finally hear the two.' } = {}) {
  const fixture = await createCompletedBooking(server);
  const review = await getSuccessBody(reviewBooking(fixture.dancer, fixture.booking, { stars, text }));
  return reloadFixture({ ...fixture, review });
}

/** Creates `count` confirmed `bookings` between two parties, one a day from 1 February at 00:00 UTC. */
export async function createDailyLessons(server, count) {
  const fixture = await createBookableClass(server);
  const bookings = [];
  for (let day = 1; day <= count; day++) {
    bookings.push(await addConfirmedBooking(fixture, new Date(Date.UTC(2027, 1, day)).toISOString()));
  }
  return { ...fixture, bookings };
}

/** Creates `count` requests for consecutive hours of one class from 1 February, each by another dancer. */
export async function createHourlyRequests(server, count) {
  const { instructor, danceClass } = await createBookableClass(server);
  for (let hourIndex = 0; hourIndex < count; hourIndex++) {
    const startUtc = new Date(Date.UTC(2027, 1, 1, hourIndex)).toISOString();
    await getSuccessBody(requestSlot(await createDancer(server), danceClass, { startUtc }));
  }
  return { instructor };
}
