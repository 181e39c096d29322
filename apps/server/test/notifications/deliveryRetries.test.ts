import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { deliverNotification } from '../../src/modules/delivery/deliverNotification.ts';
import { createRequestedBooking } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { registerDevice } from '../support/notificationFactories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Returns a notification for a dancer with a phone and a tablet. */
async function createNotification() {
  const { dancer, booking } = await createRequestedBooking(server);
  const phoneToken = await registerDevice(server, dancer);
  const tabletToken = await registerDevice(server, await server.signIn(dancer.email));
  return {
    dancer,
    phoneToken,
    notification: { id: randomUUID(), userId: dancer.id, type: 'booking_declined', bookingId: booking.id },
    countDeliveries: () => ({
      phone: server.pushSender.listPushes(phoneToken).length,
      tablet: server.pushSender.listPushes(tabletToken).length,
      mail: server.mailSender.listMails(dancer.email).length,
    }),
  };
}

function runFailingAttempt(notification, channel) {
  return expect(deliverNotification(server, notification, channel)).rejects.toThrow('Injected');
}

test('reaches the other device when one push fails', async () => {
  const { notification, phoneToken, countDeliveries } = await createNotification();
  server.pushSender.failNextSend(phoneToken);

  await runFailingAttempt(notification, 'push');

  expect(countDeliveries()).toEqual({ phone: 0, tablet: 1, mail: 0 });
});

test('retries only the push that failed', async () => {
  const { notification, phoneToken, countDeliveries } = await createNotification();
  server.pushSender.failNextSend(phoneToken);
  await runFailingAttempt(notification, 'push');

  await deliverNotification(server, notification, 'push');

  expect(countDeliveries()).toEqual({ phone: 1, tablet: 1, mail: 0 });
});

test('retries only the e-mail that failed', async () => {
  const { notification, countDeliveries } = await createNotification();
  server.mailSender.failNextSend();
  await runFailingAttempt(notification, 'email');

  await deliverNotification(server, notification, 'email');

  expect(countDeliveries()).toEqual({ phone: 0, tablet: 0, mail: 1 });
});

test.each(['push', 'email'])(
  'delivers no %s to a user who has since deleted the account',
  async (channel) => {
    const { dancer, notification, countDeliveries } = await createNotification();
    await getSuccessBody(dancer.delete('/v1/me'));

    await deliverNotification(server, notification, channel);

    expect(countDeliveries()).toEqual({ phone: 0, tablet: 0, mail: 0 });
  },
);

test('deletes the delivery records after 14 days', async () => {
  const { notification } = await createNotification();
  await deliverNotification(server, notification, 'push');

  server.clock.freeze('2027-01-26T14:00:01Z');
  await server.runJobs();

  const records = await server.database
    .selectFrom('notificationDeliveries')
    .selectAll()
    .where('notificationId', '=', notification.id)
    .execute();
  expect(records).toEqual([]);
});
