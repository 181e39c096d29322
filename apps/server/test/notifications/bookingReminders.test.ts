import { describe, expect, test } from 'vitest';
import { enqueueBookingReminders } from '../../src/modules/delivery/enqueueBookingReminders.ts';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import {
  createCancelledBooking,
  createRenewableBooking,
  rescheduleBooking,
  runJobsAt,
} from '../support/lifecycleFactories.ts';
import {
  disableNotifications,
  getLatestMail,
  listDeliveredPushTypes,
  registerDevice,
} from '../support/notificationFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

describe('free cancellation ends at 2027-01-17T23:00Z', () => {
  const DUE_TIME = '2027-01-17T20:00:00.000Z';

  test.each([
    ['2027-01-17T19:59:59.999Z', []],
    ['2027-01-17T20:00:00.000Z', ['free_cancellation_ending']],
    ['2027-01-17T22:59:59.999Z', ['free_cancellation_ending']],
    ['2027-01-17T23:00:00.000Z', []],
  ])('at %s, pushes %j to the dancer', async (now, expectedTypes) => {
    const { dancer } = await createConfirmedBooking(server);
    const token = await registerDevice(server, dancer);

    server.clock.freeze(now);

    expect(await listDeliveredPushTypes(server, token)).toEqual(expectedTypes);
  });

  test('e-mails the deadline in the dancer’s zone', async () => {
    const { dancer } = await createConfirmedBooking(server);
    await server.runJobs();

    server.clock.freeze(DUE_TIME);

    expect((await getLatestMail(server, dancer)).text).toContain('full refund until Sun 17 Jan, 23:59.');
  });

  test('reminds once when two instances run the job at the same time', async () => {
    const { dancer } = await createConfirmedBooking(server);
    const token = await registerDevice(server, dancer);
    server.clock.freeze(DUE_TIME);

    await Promise.all([enqueueBookingReminders(server), enqueueBookingReminders(server)]);

    expect(await listDeliveredPushTypes(server, token)).toEqual(['free_cancellation_ending']);
  });

  test('reminds again before the deadline of a rescheduled lesson', async () => {
    const fixture = await createConfirmedBooking(server);
    await runJobsAt(server, DUE_TIME);
    await rescheduleBooking(fixture, '2027-01-20T23:00:00.000Z');
    const token = await registerDevice(server, fixture.dancer);

    server.clock.freeze('2027-01-19T20:00:00.000Z');

    expect(await listDeliveredPushTypes(server, token)).toEqual(['free_cancellation_ending']);
  });

  test('skips a cancelled lesson', async () => {
    const { dancer } = await createCancelledBooking(server);
    const token = await registerDevice(server, dancer);

    server.clock.freeze(DUE_TIME);

    expect(await listDeliveredPushTypes(server, token)).toEqual([]);
  });

  test('honours the reminders setting', async () => {
    const { dancer } = await createConfirmedBooking(server);
    const token = await registerDevice(server, dancer);
    await disableNotifications(dancer, 'reminders', 'push');

    server.clock.freeze(DUE_TIME);

    expect(await listDeliveredPushTypes(server, token)).toEqual([]);
  });
});

describe('the request expires at 2027-01-15T14:00Z', () => {
  test.each([
    ['2027-01-15T07:59:59.999Z', []],
    ['2027-01-15T08:00:00.000Z', ['request_expiring']],
  ])('at %s, pushes %j to the instructor', async (now, expectedTypes) => {
    const { instructor } = await createRequestedBooking(server);
    const token = await registerDevice(server, instructor);

    server.clock.freeze(now);

    expect(await listDeliveredPushTypes(server, token)).toEqual(expectedTypes);
  });

  test.each([
    ['is confirmed', createConfirmedBooking],
    ['awaits a payment renewal', createRenewableBooking],
  ])('skips a request that %s', async (_description, createBooking) => {
    const { instructor } = await createBooking(server);
    const token = await registerDevice(server, instructor);

    server.clock.freeze('2027-01-15T08:00:00.000Z');

    expect(await listDeliveredPushTypes(server, token)).toEqual([]);
  });
});
