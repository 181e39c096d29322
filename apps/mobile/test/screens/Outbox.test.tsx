import { screen, waitFor } from '@testing-library/react-native';
import { createBookableClass } from '../../../server/test/support/bookingFactories';
import {
  blockUser,
  createUnreadConversation,
  listMessageTexts,
  unblockUser,
} from '../../../server/test/support/messagingFactories';
import { pressButton, sendText, signIn } from '../support/actions';
import { getStoredText, waitForStoredText } from '../support/device';
import { createDancerWithPassword } from '../support/factories';
import { openTab, openThread } from '../support/navigation';
import { renderApp, renderThread, restartApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

const SEND_PATTERN = /^POST .*\/messages/;

function listServerTexts({ instructor, conversation }) {
  return listMessageTexts(instructor, conversation);
}

describe('outbox', () => {
  async function renderRestartWithTwoQueuedMessages() {
    const fixture = await renderThread(server);
    await waitForStoredText(fixture.device, 'Socks are perfect.');
    fixture.device.network.setOnline(false);
    await sendText('First');
    await sendText('Second');
    await restartApp(fixture.device);
    return fixture;
  }

  async function renderRefusedMessage() {
    const fixture = await renderThread(server);
    await blockUser(fixture.instructor, fixture.dancer);
    await sendText('Hello');
    await screen.findByText('Not sent. You can’t message this person.');
    return fixture;
  }

  test('shows a message before the server answers', async () => {
    const { device } = await renderThread(server);
    device.network.injectFault(SEND_PATTERN, 'stall');

    await sendText('Hello');

    expect(await screen.findByText('Hello')).toBeOnTheScreen();
  });

  test('shows two offline messages as queued after a restart', async () => {
    await renderRestartWithTwoQueuedMessages();

    await openThread();

    await waitFor(() => expect(screen.getAllByText('Sends when you’re back online')).toHaveLength(2));
  });

  test('sends two offline messages once, in order, after a restart', async () => {
    const fixture = await renderRestartWithTwoQueuedMessages();

    fixture.device.network.setOnline(true);

    await waitFor(async () =>
      expect(await listServerTexts(fixture)).toEqual(['Second', 'First', 'Socks are perfect.']),
    );
  });

  test('shows a message once while its acknowledgement is lost', async () => {
    const { device } = await renderThread(server);
    device.network.injectFault(SEND_PATTERN, 'lose_response');

    await sendText('Hello');

    await waitFor(() => expect(screen.getAllByText('15:00')).toHaveLength(2));
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test('starts the conversation of a first message that was written offline', async () => {
    const { dancer } = await createBookableClass(server);
    const device = await renderApp(server, dancer);
    await pressButton(/Salsa On2 from step one/);
    device.network.setOnline(false);
    await pressButton(/^Message/);
    await sendText('Hello');
    await restartApp(device);

    device.network.setOnline(true);

    await openTab('Messages');
    expect(await screen.findByText('You: Hello')).toBeOnTheScreen();
  });

  test('sends a refused message on Retry', async () => {
    const fixture = await renderRefusedMessage();
    await unblockUser(fixture.instructor, fixture.dancer);

    await pressButton('Retry');

    await waitFor(async () =>
      expect(await listServerTexts(fixture)).toEqual(['Hello', 'Socks are perfect.']),
    );
  });

  test('removes a refused message on Delete', async () => {
    await renderRefusedMessage();

    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('Hello')).not.toBeOnTheScreen());
  });

  test('points out a refused message in the conversation list', async () => {
    await renderRefusedMessage();

    await pressButton('Back');

    expect(await screen.findByText('Not sent: Hello')).toBeOnTheScreen();
  });

  test('sends a message that was stored in the form of version 1', async () => {
    const fixture = await createUnreadConversation(server);
    const { id: conversationId, dancerId, instructorId } = fixture.conversation;
    const destination = { conversationId, dancerId, instructorId };
    const messages = [{ clientMessageId: 'first', text: 'Hello', destination, refusalCode: null }];

    await renderApp(server, fixture.dancer, ({ storage }) =>
      storage.setItem(`outbox:${dancerId}`, JSON.stringify({ version: 1, state: { messages, drafts: {} } })),
    );

    await waitFor(async () =>
      expect(await listServerTexts(fixture)).toEqual(['Hello', 'Socks are perfect.']),
    );
  });
});

describe('end of a session', () => {
  async function renderSignOutWithUnsentMessages() {
    const fixture = await renderThread(server);
    await waitForStoredText(fixture.device, 'Socks are perfect.');
    fixture.device.network.injectFault(SEND_PATTERN, 'stall');
    await sendText('In flight');
    await sendText('Queued');
    await pressButton('Back');
    await openTab('Profile');
    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    return fixture;
  }

  async function renderNextAccount() {
    const fixture = await renderSignOutWithUnsentMessages();
    await signIn(await createDancerWithPassword(server));
    await openTab('Messages');
    fixture.device.network.clearFaults();
    await screen.findByText('No messages yet');
    await waitForStoredText(fixture.device, '"totalUnreadCount":0');
    return fixture;
  }

  test('leaves none of an account’s data on the device for the next account', async () => {
    const { device } = await renderNextAccount();

    expect(getStoredText(device)).not.toMatch(/Socks|In flight|Queued/);
  });

  test('sends none of an account’s messages under the next account', async () => {
    const { device } = await renderNextAccount();

    expect(device.network.requestLines.filter((line) => SEND_PATTERN.test(line))).toHaveLength(1);
  });

  test('sends the outbox at the next sign-in after a rejected refresh', async () => {
    const fixture = await renderThread(server, { dancer: await createDancerWithPassword(server) });
    fixture.device.network.setOnline(false);
    await sendText('Hello');
    await server.freezeClock('2027-06-01T00:00:00Z');
    fixture.device.network.setOnline(true);

    await signIn(fixture.dancer);

    await waitFor(async () =>
      expect(await listServerTexts(fixture)).toEqual(['Hello', 'Socks are perfect.']),
    );
  });
});
