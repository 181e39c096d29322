import { expect, test } from 'vitest';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import { addConfirmedBooking, createCancelledBooking } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test('lists the earliest lesson first', async () => {
  const fixture = await createConfirmedBooking(server);
  await addConfirmedBooking(fixture, '2027-01-14T23:00:00.000Z');

  const response = await fixture.instructor.get('/v1/me/upcoming-lessons');

  expect(response.body.items).toMatchObject([
    { startUtc: '2027-01-14T23:00:00.000Z', role: 'instructor', otherPartyName: 'Hanna Weber' },
    { startUtc: '2027-01-18T23:00:00.000Z' },
  ]);
});

test.each([
  ['a request', createRequestedBooking],
  ['a cancelled lesson', createCancelledBooking],
])('omits %s', async (_description, createBooking) => {
  const { dancer } = await createBooking(server);

  const response = await dancer.get('/v1/me/upcoming-lessons');

  expect(response.body.items).toEqual([]);
});

test('omits a lesson that has started', async () => {
  const { dancer } = await createConfirmedBooking(server);
  server.clock.freeze('2027-01-18T23:00:00.000Z');

  const response = await dancer.get('/v1/me/upcoming-lessons');

  expect(response.body.items).toEqual([]);
});
