import { expect, test } from 'vitest';
import { createConfirmedBooking } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import {
  cancelBooking,
  createCompletedBooking,
  createProposedReschedule,
} from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listEvents({ dancer, booking }) {
  const { items } = await getSuccessBody(dancer.get(`/v1/bookings/${booking.id}/events`));
  return items;
}

test('lists the events of a completed booking, oldest first', async () => {
  const fixture = await createCompletedBooking(server);

  expect(await listEvents(fixture)).toMatchObject([
    { type: 'request', actorRole: 'dancer', occurredAt: '2027-01-12T14:00:00.000Z' },
    { type: 'confirm', actorRole: 'instructor', occurredAt: '2027-01-12T14:00:00.000Z' },
    { type: 'complete', actorRole: null, occurredAt: '2027-01-19T01:00:00.000Z' },
  ]);
});

test.each([
  ['acceptReschedule', 'instructor', 'accept'],
  ['rejectReschedule', 'instructor', 'reject'],
  ['withdrawReschedule', 'dancer', 'reject'],
])('records %s when the %s answers the dancer’s proposal with %s', async (type, actorRole, action) => {
  const fixture = await createProposedReschedule(server);

  await fixture[actorRole].post(`/v1/reschedules/${fixture.reschedule.id}/${action}`);

  const events = await listEvents(fixture);
  expect(events.at(-1)).toMatchObject({ type, actorRole, newStartUtc: '2027-01-20T23:00:00.000Z' });
});

test('attributes a reconciled transition to the party that started it', async () => {
  const fixture = await createConfirmedBooking(server);
  server.paymentGateway.failNextCall('refund', 'timeout_before_commit');
  await cancelBooking(fixture.dancer, fixture.booking, 4800);

  await server.runJobs();

  const events = await listEvents(fixture);
  expect(events.at(-1)).toMatchObject({ type: 'cancel', actorRole: 'dancer' });
});
