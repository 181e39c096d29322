import { expect, test } from 'vitest';
import { createBookableClass, declineBooking, requestSlot } from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import { registerDevice } from '../support/notificationFactories.ts';
import { stallCalls } from '../support/stallCalls.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

/** Creates a request whose notification stalls in `sender`. */
async function createStalledNotification(sender) {
  const { dancer, instructor, danceClass } = await createBookableClass(server);
  await registerDevice(server, instructor);
  const dancerToken = await registerDevice(server, dancer);
  const { waitForCalls } = stallCalls(sender, 'send');
  const booking = await getSuccessBody(requestSlot(dancer, danceClass));
  await waitForCalls();
  return { dancer, dancerToken, instructor, booking };
}

test('sends a later push while the SMTP server stalls', async () => {
  const { dancerToken, instructor, booking } = await createStalledNotification(server.mailSender);

  await declineBooking(instructor, booking);

  await expect.poll(() => server.pushSender.listPushes(dancerToken)).toHaveLength(1);
});

test('sends a later e-mail while FCM stalls', async () => {
  const { dancer, instructor, booking } = await createStalledNotification(server.pushSender);

  await declineBooking(instructor, booking);

  await expect.poll(() => server.mailSender.listMails(dancer.email)).toHaveLength(1);
});
