import { expect, test } from 'vitest';
import { createClass, createConfirmedBooking } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import {
  addConfirmedBooking,
  createDailyLessons,
  createReviewedBooking,
  reviewBooking,
  runJobsAt,
} from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('lists the reviews of one class', async () => {
  const { instructor, dancer, danceClass, booking } = await createConfirmedBooking(server);
  const otherClass = await createClass(instructor);
  const otherBooking = await addConfirmedBooking(
    { instructor, dancer, danceClass: otherClass },
    '2027-01-19T23:00:00Z',
  );
  await runJobsAt(server, '2027-01-21T00:00:00Z');
  await getSuccessBody(reviewBooking(dancer, booking, { stars: 5 }));
  await getSuccessBody(reviewBooking(dancer, otherBooking, { stars: 3 }));

  const response = await dancer.get(`/v1/classes/${danceClass.id}/reviews`);

  expect(response.body.items).toMatchObject([{ stars: 5 }]);
});

test('lists the newest review first', async () => {
  const { instructor, dancer, bookings } = await createDailyLessons(server, 2);
  await runJobsAt(server, '2027-02-03T00:00:00Z');
  await reviewBooking(dancer, bookings[1], { stars: 3 });
  server.clock.freeze('2027-02-04T00:00:00Z');
  await reviewBooking(dancer, bookings[0], { stars: 5 });

  const response = await dancer.get(`/v1/instructors/${instructor.id}/reviews`);

  expect(response.body.items).toMatchObject([{ stars: 5 }, { stars: 3 }]);
});

test('pages through 21 reviews of the same instant, each once', async () => {
  const { instructor, dancer, bookings } = await createDailyLessons(server, 21);
  await runJobsAt(server, '2027-03-01T00:00:00Z');
  await Promise.all(bookings.map((booking) => reviewBooking(dancer, booking, { stars: 5 })));
  const path = `/v1/instructors/${instructor.id}/reviews`;

  const firstPage = await getSuccessBody(dancer.get(path));
  const secondPage = await getSuccessBody(dancer.get(`${path}?cursor=${firstPage.nextCursor}`));

  const bookingIds = [...firstPage.items, ...secondPage.items].map((review) => review.bookingId);
  expect(bookingIds.sort()).toEqual(bookings.map((booking) => booking.id).sort());
});

test.each([
  ['dancer', 0, 'instructors', 'instructor'],
  ['dancer', 0, 'classes', 'danceClass'],
  ['instructor', 1, 'instructors', 'instructor'],
  ['instructor', 1, 'classes', 'danceClass'],
])(
  'shows the %s %i reviews of an unpublished instructor under /%s',
  async (role, expectedCount, resource, fixtureKey) => {
    const fixture = await createReviewedBooking(server);
    const instructorId = fixture.instructor.id;
    await server.database
      .updateTable('instructors')
      .set({ published: false })
      .where('userId', '=', instructorId)
      .execute();

    const response = await fixture[role].get(`/v1/${resource}/${fixture[fixtureKey].id}/reviews`);

    expect(response.body.items).toHaveLength(expectedCount);
  },
);
