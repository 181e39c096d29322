import { expect, test } from 'vitest';
import {
  confirmBooking,
  createConfirmedBooking,
  createRequestedBooking,
} from '../support/bookingFactories.ts';
import { cancelBooking } from '../support/lifecycleFactories.ts';
import {
  disableNotifications,
  listDeliveredMails,
  listDeliveredPushes,
  registerDevice,
} from '../support/notificationFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

test('enables everything for a new user', async () => {
  const dancer = await createDancer(server);

  const response = await dancer.get('/v1/me/notification-settings');

  expect(response.body).toEqual({
    bookings: { push: true, email: true },
    reminders: { push: true, email: true },
    messages: { push: true, email: true },
    reviews: { push: true, email: true },
  });
});

test('enables only the named channel again', async () => {
  const dancer = await createDancer(server);
  await disableNotifications(dancer, 'messages', 'push');
  await disableNotifications(dancer, 'messages', 'email');

  const response = await dancer.patch('/v1/me/notification-settings', {
    category: 'messages',
    channel: 'push',
    isEnabled: true,
  });

  expect(response.body.messages).toEqual({ push: true, email: false });
});

test.each([
  ['bookings', 'push', { pushCount: 0, mailCount: 1 }],
  ['bookings', 'email', { pushCount: 1, mailCount: 0 }],
  ['messages', 'push', { pushCount: 1, mailCount: 1 }],
])('with %s by %s disabled, delivers a confirmation as %o', async (category, channel, expectedCounts) => {
  const { instructor, dancer, booking } = await createRequestedBooking(server);
  const token = await registerDevice(server, dancer);
  await disableNotifications(dancer, category, channel);

  await confirmBooking(instructor, booking);

  expect({
    pushCount: (await listDeliveredPushes(server, token)).length,
    mailCount: (await listDeliveredMails(server, dancer)).length,
  }).toEqual(expectedCounts);
});

test('sends a cancellation as a background push while booking pushes are disabled', async () => {
  const { instructor, dancer, booking } = await createConfirmedBooking(server);
  const token = await registerDevice(server, dancer);
  await disableNotifications(dancer, 'bookings', 'push');

  await cancelBooking(instructor, booking, 4800);
  await server.runJobs();

  expect(server.pushSender.listBackgroundPushes(token)).toMatchObject([
    { data: { type: 'booking_cancelled' } },
  ]);
});
