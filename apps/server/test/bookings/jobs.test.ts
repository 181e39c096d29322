import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { createFakeErrorReporter } from '../../dev/fakes/fakeErrorReporter.ts';
import { completeBookings } from '../../src/modules/bookings/completeBookings.ts';
import { expireReschedules } from '../../src/modules/bookings/expireReschedules.ts';
import { expireRequests } from '../../src/modules/bookings/expireRequests.ts';
import { processDueRows } from '../../src/modules/bookings/processDueRows.ts';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import { AUTHORIZED_ONCE, CAPTURED_ONCE, getPaymentState, VOIDED_ONCE } from '../support/ledgerQueries.ts';
import { createHourlyRequests, createProposedReschedule, runJobsAt } from '../support/lifecycleFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

test.each([
  ['2027-01-15T13:59:59.999Z', 'requested', AUTHORIZED_ONCE],
  ['2027-01-15T14:00:00.000Z', 'expired', VOIDED_ONCE],
])('at %s, around 72 h, leaves a request %s', async (now, status, expectedPayment) => {
  const fixture = await createRequestedBooking(server);

  await runJobsAt(server, now);

  expect(await getPaymentState(server, fixture)).toEqual({ status, ...expectedPayment });
});

test.each([
  ['2027-01-19T00:59:59.999Z', 'confirmed'],
  ['2027-01-19T01:00:00.000Z', 'completed'],
])('at %s, around 1 h after the end, leaves a lesson %s', async (now, status) => {
  const fixture = await createConfirmedBooking(server);

  await runJobsAt(server, now);

  expect(await getPaymentState(server, fixture)).toEqual({ status, ...CAPTURED_ONCE });
});

test.each([
  ['2027-01-20T23:00:00Z', '2027-01-17T23:00:00.000Z', 'pending'],
  ['2027-01-20T23:00:00Z', '2027-01-17T23:00:00.001Z', 'rejected'],
  ['2027-01-13T03:00:00Z', '2027-01-12T15:00:00.000Z', 'pending'],
  ['2027-01-13T03:00:00Z', '2027-01-12T15:00:00.001Z', 'rejected'],
])('leaves a proposal for %s at %s %s', async (newStartUtc, now, status) => {
  const { reschedule } = await createProposedReschedule(server, { newStartUtc });

  await runJobsAt(server, now);

  const rows = await server.database
    .selectFrom('reschedules')
    .select('status')
    .where('id', '=', reschedule.id)
    .execute();
  expect(rows).toEqual([{ status }]);
});

test('expires more requests than one batch holds', async () => {
  const { instructor } = await createHourlyRequests(server, 105);

  await runJobsAt(server, '2027-01-15T14:00:00Z');

  const response = await instructor.get('/v1/bookings?role=instructor&view=pending');
  expect(response.body.items).toEqual([]);
});

describe.each([
  ['expiry', createRequestedBooking, expireRequests, ['request', 'expire']],
  ['completion', createConfirmedBooking, completeBookings, ['request', 'confirm', 'complete']],
  [
    'proposal expiry',
    createProposedReschedule,
    expireReschedules,
    ['request', 'confirm', 'proposeReschedule', 'expireReschedule'],
  ],
])('two concurrent runs of %s', (_name, createBooking, runJob, expectedEventTypes) => {
  async function runJobTwice() {
    const fixture = await createBooking(server);
    server.clock.freeze('2027-01-20T00:00:00Z');
    await Promise.all([runJob(server), runJob(server)]);
    return fixture;
  }

  test('record one event', async () => {
    const { dancer, booking } = await runJobTwice();

    const response = await dancer.get(`/v1/bookings/${booking.id}/events`);
    expect(response.body.items.map((event) => event.type)).toEqual(expectedEventTypes);
  });

  test('report no error', async () => {
    const { booking } = await runJobTwice();

    expect(server.errorReporter.reports.filter(({ tags }) => tags?.bookingId === booking.id)).toEqual([]);
  });
});

describe('when every row of more than one batch fails', () => {
  async function processFailingRows() {
    const errorReporter = createFakeErrorReporter(server.logger);
    const rows = sql`(
      select number::text as id, 'booking-' || number as booking_id, timestamptz '2027-01-01Z' as due_at
      from generate_series(1, 250) as number
    )`;
    await processDueRows({ ...server, errorReporter }, rows, () =>
      Promise.reject(new Error('Injected failure')),
    );
    return errorReporter.reports.map(({ tags }) => tags.bookingId);
  }

  test('a job reports each booking', async () => {
    expect(new Set(await processFailingRows()).size).toBe(250);
  });

  test('a job tries no booking twice', async () => {
    expect(await processFailingRows()).toHaveLength(250);
  });
});

test('expires the other requests when the void of one fails', async () => {
  // Expire the requests of earlier tests, which would otherwise consume the fault.
  await runJobsAt(server, '2027-01-15T14:00:00Z');
  const { instructor } = await createHourlyRequests(server, 5);
  server.paymentGateway.failNextCall('void', 'decline');

  await runJobsAt(server, '2027-01-18T14:00:00Z');

  const response = await instructor.get('/v1/bookings?role=instructor&view=past');
  expect(response.body.items).toHaveLength(4);
});
