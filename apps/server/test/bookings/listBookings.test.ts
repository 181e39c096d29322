import { expect, test } from 'vitest';
import { encodeCursor } from '../../src/db/pagination.ts';
import {
  createClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import {
  createCancelledBooking,
  createCompletedBooking,
  createDailyLessons,
  createDeclinedBooking,
  createExpiredBooking,
} from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

async function listStatusesByView(user, role) {
  async function listStatuses(view) {
    const { items } = await getSuccessBody(user.get(`/v1/bookings?role=${role}&view=${view}`));
    return items.map((booking) => booking.status);
  }
  return {
    pending: await listStatuses('pending'),
    upcoming: await listStatuses('upcoming'),
    past: await listStatuses('past'),
  };
}

const EMPTY_VIEWS = { pending: [], upcoming: [], past: [] };

test.each([
  ['requested', 'pending', createRequestedBooking],
  ['confirmed', 'upcoming', createConfirmedBooking],
  ['declined', 'past', createDeclinedBooking],
  ['expired', 'past', createExpiredBooking],
  ['cancelled', 'past', createCancelledBooking],
  ['completed', 'past', createCompletedBooking],
])('lists a booking that is %s under %s only', async (status, view, createBooking) => {
  const { dancer } = await createBooking(server);

  expect(await listStatusesByView(dancer, 'dancer')).toEqual({ ...EMPTY_VIEWS, [view]: [status] });
});

test.each([
  ['2027-01-18T23:59:59.999Z', 'upcoming'],
  ['2027-01-19T00:00:00.000Z', 'past'],
])('at %s, around its end, lists a confirmed booking under %s', async (now, view) => {
  const { instructor } = await createConfirmedBooking(server);
  server.clock.freeze(now);

  expect(await listStatusesByView(instructor, 'instructor')).toEqual({
    ...EMPTY_VIEWS,
    [view]: ['confirmed'],
  });
});

test('lists nothing from the user’s other role', async () => {
  const { instructor } = await createConfirmedBooking(server);

  expect(await listStatusesByView(instructor, 'dancer')).toEqual(EMPTY_VIEWS);
});

test('filters by class', async () => {
  const { instructor, dancer, danceClass, booking } = await createRequestedBooking(server);
  await requestSlot(dancer, await createClass(instructor), { startUtc: '2027-01-19T23:00:00Z' });

  const response = await dancer.get(`/v1/bookings?role=dancer&view=pending&classId=${danceClass.id}`);

  expect(response.body.items).toEqual([booking]);
});

test.each([
  ['upcoming', '2027-01-12T14:00:00Z', '2027-02-21T00:00:00.000Z'],
  ['past', '2027-03-01T00:00:00Z', '2027-02-01T00:00:00.000Z'],
])('continues %s after 20 bookings', async (view, now, expectedStartUtc) => {
  const { dancer } = await createDailyLessons(server, 21);
  server.clock.freeze(now);
  const { nextCursor } = await getSuccessBody(dancer.get(`/v1/bookings?role=dancer&view=${view}`));

  const response = await dancer.get(`/v1/bookings?role=dancer&view=${view}&cursor=${nextCursor}`);

  expect(response.body).toMatchObject({ items: [{ startUtc: expectedStartUtc }], nextCursor: null });
});

test.each([
  ['is not JSON', 'abc'],
  ['lies in year 0', encodeCursor(['0000-01-01T00:00:00Z', 'id'])],
  ['lies after year 9999', encodeCursor(['9999-12-31T23:00:00-12:00', 'id'])],
])('refuses a cursor that %s', async (_description, cursor) => {
  const dancer = await createDancer(server);

  const response = await dancer.get(`/v1/bookings?role=dancer&view=past&cursor=${cursor}`);

  expect(response.body.error.code).toBe('validation_failed');
});

test('answers each of several concurrent requests for its own user, role and view', async () => {
  const requested = await createRequestedBooking(server);
  const confirmed = await createConfirmedBooking(server);

  const pages = await Promise.all(
    [
      requested.dancer.get('/v1/bookings?role=dancer&view=pending'),
      requested.dancer.get('/v1/bookings?role=instructor&view=pending'),
      confirmed.dancer.get('/v1/bookings?role=dancer&view=pending'),
      confirmed.instructor.get('/v1/bookings?role=instructor&view=upcoming'),
    ].map(getSuccessBody),
  );

  expect(pages.map((page) => page.items)).toMatchObject([
    [{ status: 'requested' }],
    [],
    [],
    [{ status: 'confirmed' }],
  ]);
});
