import { expect, test } from 'vitest';
import { createConfirmedBooking, createRequestedBooking } from '../support/bookingFactories.ts';
import { cancelBooking, rescheduleBooking } from '../support/lifecycleFactories.ts';
import { listDeliveredMails } from '../support/notificationFactories.ts';
import { parseCalendarEvents } from '../support/parseCalendar.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function listAttachedEvents(user) {
  const mails = await listDeliveredMails(server, user);
  return mails
    .flatMap((mail) => mail.attachments ?? [])
    .flatMap(({ content }) => parseCalendarEvents(content));
}

test.each(['dancer', 'instructor'])(
  'revises one event of the %s from confirmation to cancellation',
  async (role) => {
    const fixture = await createConfirmedBooking(server);
    await server.runJobs();
    await rescheduleBooking(fixture, '2027-01-20T23:00:00.000Z');
    await server.runJobs();
    await rescheduleBooking(fixture, '2027-01-21T23:00:00.000Z');
    await server.runJobs();
    await cancelBooking(fixture.dancer, fixture.booking, 4800);

    const uid = `${fixture.booking.id}@eightcount`;
    expect(await listAttachedEvents(fixture[role])).toMatchObject([
      { uid, sequence: 0, method: 'REQUEST', status: 'CONFIRMED', start: '2027-01-18T23:00:00Z' },
      { uid, sequence: 1, method: 'REQUEST', status: 'CONFIRMED', start: '2027-01-20T23:00:00Z' },
      { uid, sequence: 2, method: 'REQUEST', status: 'CONFIRMED', start: '2027-01-21T23:00:00Z' },
      { uid, sequence: 3, method: 'CANCEL', status: 'CANCELLED', start: '2027-01-21T23:00:00Z' },
    ]);
  },
);

test('attaches no event for a request that was never confirmed', async () => {
  const { instructor, dancer, booking } = await createRequestedBooking(server);

  await cancelBooking(dancer, booking, 0);

  expect(await listAttachedEvents(instructor)).toEqual([]);
});
