import { screen, waitFor } from '@testing-library/react-native';
import { createRequestedBooking } from '../../../server/test/support/bookingFactories';
import {
  blockUser,
  createConversation,
  createNumberedTexts,
  createUnreadConversation,
  listMessageTexts,
  markRead,
  reloadConversation,
  sendMessage,
  sendMessages,
} from '../../../server/test/support/messagingFactories';
import { createDancer, createInstructor } from '../../../server/test/support/userFactories';
import { fillField, pressButton, pressControl } from '../support/actions';
import { openMessagesTab, openThread, restartApp, sendText } from '../support/messagingActions';
import { createDevice, launchApp, renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { setUpThreadEnvironment } from '../support/threadEnvironment';

const server = setUpTestServer();
setUpThreadEnvironment();

async function renderConversation(fields) {
  const fixture = await createUnreadConversation(server, fields);
  return { ...fixture, device: await renderApp(server, fixture.dancer) };
}

async function renderThread(fields) {
  const fixture = await renderConversation(fields);
  await openThread();
  return fixture;
}

/** `Text` passes a new style array each time it renders, so the same array means that it has not rendered again. */
async function findTextStyle(text) {
  return (await screen.findByText(text)).props.style;
}

describe('conversation list', () => {
  async function openListWithFault(mode) {
    const device = await createDevice(server, (await createUnreadConversation(server)).dancer);
    const clearFault = device.network.injectFault(/GET \/v1\/conversations/, mode);
    await launchApp(device);
    await openMessagesTab();
    return clearFault;
  }

  async function openListOfTwo() {
    const fixture = await createUnreadConversation(server);
    const instructor = await createInstructor(server, { displayName: 'Mateo Ferrari' });
    await server.freezeClock('2027-01-12T14:01:00Z');
    await renderConversation({ dancer: fixture.dancer, instructor, text: 'Could we move to Saturday?' });
    await openMessagesTab();
    await screen.findByText('Mateo Ferrari');
    return fixture;
  }

  test('shows a skeleton while loading', async () => {
    await openListWithFault('stall');

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads on Retry after an error', async () => {
    const clearFault = await openListWithFault('fail');
    await screen.findByText('This didn’t load');
    clearFault();

    await pressButton('Retry');

    expect(await screen.findByText('Socks are perfect.')).toBeOnTheScreen();
  });

  test('offers Browse when there are no conversations', async () => {
    await renderApp(server, await createDancer(server));

    await openMessagesTab();

    expect(await screen.findByRole('button', { name: 'Browse classes' })).toBeOnTheScreen();
  });

  test('names the members’ next lesson in the reader’s zone', async () => {
    await renderConversation(await createRequestedBooking(server));

    await openMessagesTab();

    expect(await screen.findByText('Salsa · Requested for Tue 19 Jan')).toBeOnTheScreen();
  });

  test('filters by name', async () => {
    await openListOfTwo();

    await fillField('Search by name', 'lucia');

    await waitFor(() => expect(screen.getByText(/Reyes|Ferrari/)).toHaveTextContent('Lucía Reyes'));
  });

  test('counts an incoming message on the tab', async () => {
    const { instructor, conversation } = await renderConversation();
    await screen.findByRole('tab', { name: 'Messages, 1 unread' });

    await sendMessage(instructor, conversation);

    expect(await screen.findByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
  });

  test('clears the tab’s count after the thread is read', async () => {
    await renderThread();

    await pressButton('Back');

    await waitFor(() =>
      expect(screen.getByRole('tab', { name: /^Messages/ })).toHaveAccessibleName('Messages'),
    );
  });

  test('does not render another row again when a message reorders the list', async () => {
    const { instructor, conversation } = await openListOfTwo();
    const style = await findTextStyle('Mateo Ferrari');
    await server.freezeClock('2027-01-12T14:02:00Z');

    await sendMessage(instructor, conversation, { text: 'See you there!' });

    await screen.findByText('See you there!');
    expect(await findTextStyle('Mateo Ferrari')).toBe(style);
  });
});

describe('thread', () => {
  test('shows the other member’s local time', async () => {
    await renderThread();

    expect(await screen.findByText(/^(09:00|08:59) in New York$/)).toBeOnTheScreen();
  });

  test('separates days in the reader’s zone', async () => {
    await server.freezeClock('2027-01-12T22:59:00Z');
    const fixture = await createUnreadConversation(server);
    await server.freezeClock('2027-01-12T23:01:00Z');

    await renderThread(fixture);

    await waitFor(() => expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2));
  });

  test('shows the latest message while the history loads', async () => {
    const { device } = await renderConversation();
    device.network.injectFault(/GET .*\/messages/, 'stall');

    await openThread();

    expect(await screen.findByText('Socks are perfect.')).toBeOnTheScreen();
  });

  test('shows an error when the history does not load', async () => {
    const { device } = await renderConversation();
    device.network.injectFault(/GET .*\/messages/, 'fail');

    await openThread();

    expect(await screen.findByText(/Can’t reach Eightcount/)).toBeOnTheScreen();
  });

  test('shows an incoming message without a response to any request', async () => {
    const { instructor, conversation, device } = await renderThread();
    device.network.injectFault(/^GET/, 'stall');

    await sendMessage(instructor, conversation, { text: 'See you there!' });

    expect(await screen.findByText('See you there!')).toBeOnTheScreen();
  });

  test('does not render an earlier message again when one arrives', async () => {
    const { instructor, conversation } = await renderThread();
    const style = await findTextStyle('Socks are perfect.');

    await sendMessage(instructor, conversation, { text: 'See you there!' });

    await screen.findByText('See you there!');
    expect(await findTextStyle('Socks are perfect.')).toBe(style);
  });

  test('shows an incoming message of 2,000 emoji', async () => {
    const { instructor, conversation } = await renderThread();

    await sendMessage(instructor, conversation, { text: '💃'.repeat(2000) });

    expect(await screen.findByText('💃'.repeat(2000))).toBeOnTheScreen();
  });

  test('shows that the other member has read a message', async () => {
    const { dancer, instructor, conversation } = await renderThread();
    await sendMessage(dancer, conversation);

    await markRead(instructor, conversation, 2);

    expect(await screen.findByText('15:00 · Read')).toBeOnTheScreen();
  });

  test('loads the page before the oldest message', async () => {
    const fixture = await createConversation(server);
    await sendMessages(fixture.dancer, fixture.conversation, createNumberedTexts(21));
    const { device } = await renderThread(fixture);

    await pressButton('Show earlier messages');

    await waitFor(() => expect(screen.queryByText('Show earlier messages')).toBeNull());
    expect(device.network.requestLines).toContainEqual(expect.stringContaining('beforeSequence=3'));
  });

  test('shows a deleted member’s message as deleted', async () => {
    const { dancer, instructor } = await createUnreadConversation(server);
    await instructor.delete('/v1/me');
    await renderApp(server, dancer);

    await openThread('Deleted user');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });
});

describe('composer', () => {
  test('sends 2,000 emoji', async () => {
    const { instructor, conversation } = await renderThread();

    await sendText('💃'.repeat(2000));

    await waitFor(async () =>
      expect(await listMessageTexts(instructor, conversation)).toContain('💃'.repeat(2000)),
    );
  });

  test.each([
    ['Use at most 2000 characters', '💃'.repeat(2001)],
    ['Write a message', '   '],
  ])('keeps a text that it refuses with "%s"', async (expectedError, text) => {
    await renderThread();

    await fillField('Message Lucía', text);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Message Lucía')).toHaveProp('value', text);
  });

  test('keeps the draft across a restart', async () => {
    const { device } = await renderThread();
    await fillField('Message Lucía', 'One more thing');

    await restartApp(device);

    await openThread();
    expect(screen.getByLabelText('Message Lucía')).toHaveDisplayValue('One more thing');
  });

  test('attaches the chosen booking', async () => {
    const { instructor, conversation, booking } = await renderThread(await createRequestedBooking(server));
    await pressButton('Attach a lesson');
    await pressButton(/Salsa On2 from step one/);

    await sendText('Does this time work?');

    await waitFor(async () =>
      expect((await reloadConversation(instructor, conversation)).lastMessage.bookingId).toBe(booking.id),
    );
  });
});

describe('safety', () => {
  test('replaces the composer after a block', async () => {
    await renderThread();
    await pressButton('More options');
    await pressButton('Block Lucía');

    await pressButton('Block');

    expect(await screen.findByText('You blocked Lucía')).toBeOnTheScreen();
  });

  test('restores the composer after an unblock', async () => {
    const { dancer, instructor } = await createUnreadConversation(server);
    await blockUser(dancer, instructor);
    await renderApp(server, dancer);
    await openThread();

    await pressButton('Unblock');

    expect(await screen.findByLabelText('Message Lucía')).toBeOnTheScreen();
  });

  test.each([
    ['a message', 'Socks are perfect.', 'Report message'],
    ['the profile', 'More options', 'Report Lucía'],
  ])('reports %s', async (_subject, buttonName, itemName) => {
    await renderThread();
    await pressButton(buttonName);
    await pressButton(itemName);
    await pressControl('radio', /Spam/);

    await pressButton('Send report');

    expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  });
});
