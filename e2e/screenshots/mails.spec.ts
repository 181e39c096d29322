import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../../apps/server/test/support/bookingFactories.ts';
import { cancelBooking } from '../../apps/server/test/support/lifecycleFactories.ts';
import { createConversation, sendMessage } from '../../apps/server/test/support/messagingFactories.ts';
import { getLatestMail, registerDevice } from '../../apps/server/test/support/notificationFactories.ts';
import { signUpUser } from '../../apps/server/test/support/userFactories.ts';
import { captureScreen } from '../support/captureScreen.ts';
import { test } from '../support/fixtures.ts';

test.use({ hasDemoData: false });

async function captureLatestMail(page, server, user, name) {
  // The e-mails name the default public URL, not this server's port.
  await page.route('**/static/*', async (route) => {
    const url = server.url + new URL(route.request().url()).pathname;
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  await page.setContent((await getLatestMail(server, user)).html);
  await captureScreen(page, `mails/${name}`);
}

test('request', async ({ page, server }) => {
  const { instructor } = await createRequestedBooking(server, {
    dancerNote: 'I keep losing the beat in turns.\nCould we go slowly?',
  });
  await captureLatestMail(page, server, instructor, 'request');
});

test('request with the longest texts', async ({ page, server }) => {
  const { instructor, dancer, danceClass } = await createBookableClass(server, { title: 'W'.repeat(80) });
  await registerDevice(server, instructor, { uses24HourClock: false });
  await dancer.patch('/v1/me', { displayName: 'M'.repeat(60) });
  await requestSlot(dancer, danceClass);
  await captureLatestMail(page, server, instructor, 'request-longest-text');
});

test('confirmation and cancellation', async ({ page, server }) => {
  const { instructor, dancer, booking } = await createConfirmedBooking(server);
  await captureLatestMail(page, server, dancer, 'confirmation');

  await registerDevice(server, dancer, { uses24HourClock: false });
  await cancelBooking(instructor, booking, 4800);
  await captureLatestMail(page, server, dancer, 'cancellation');
});

test('unread message', async ({ page, server }) => {
  const { instructor, dancer, conversation } = await createConversation(server);
  await sendMessage(dancer, conversation, { text: 'Hi Lucía! I’m new to salsa. Do I need dance shoes?' });
  await server.freezeClock('2027-01-12T14:15:00Z');
  await captureLatestMail(page, server, instructor, 'unread-message');
});

test('sign-up code', async ({ page, server }) => {
  await captureLatestMail(page, server, await signUpUser(server), 'code');
});
