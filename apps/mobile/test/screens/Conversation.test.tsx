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
import { fillField, pressButton, pressControl } from '../support/actions';
import {
  findTextStyle,
  openThread,
  renderConversation,
  renderThread,
  restartApp,
  sendText,
} from '../support/messagingActions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';
import { setUpThreadEnvironment } from '../support/threadEnvironment';

const server = setUpTestServer();
setUpThreadEnvironment();

describe('thread', () => {
  test('shows the other member’s local time', async () => {
    await renderThread(server);

    expect(await screen.findByText(/^(09:00|08:59) in New York$/)).toBeOnTheScreen();
  });

  test('separates days in the reader’s zone', async () => {
    await server.freezeClock('2027-01-12T22:59:00Z');
    const fixture = await createUnreadConversation(server);
    await server.freezeClock('2027-01-12T23:01:00Z');

    await renderThread(server, fixture);

    await waitFor(() => expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2));
  });

  test('shows the latest message while the history loads', async () => {
    const { device } = await renderConversation(server);
    device.network.injectFault(/GET .*\/messages/, 'stall');

    await openThread();

    expect(await screen.findByText('Socks are perfect.')).toBeOnTheScreen();
  });

  test('shows an error when the history does not load', async () => {
    const { device } = await renderConversation(server);
    device.network.injectFault(/GET .*\/messages/, 'fail');

    await openThread();

    expect(await screen.findByText(/Can’t reach Eightcount/)).toBeOnTheScreen();
  });

  test('shows an incoming message without a response to any request', async () => {
    const { instructor, conversation, device } = await renderThread(server);
    device.network.injectFault(/^GET/, 'stall');

    await sendMessage(instructor, conversation, { text: 'See you there!' });

    expect(await screen.findByText('See you there!')).toBeOnTheScreen();
  });

  test('does not render an earlier message again when one arrives', async () => {
    const { instructor, conversation } = await renderThread(server);
    const style = await findTextStyle('Socks are perfect.');

    await sendMessage(instructor, conversation, { text: 'See you there!' });

    await screen.findByText('See you there!');
    expect(await findTextStyle('Socks are perfect.')).toBe(style);
  });

  test('shows an incoming message of 2,000 emoji', async () => {
    const { instructor, conversation } = await renderThread(server);

    await sendMessage(instructor, conversation, { text: '💃'.repeat(2000) });

    expect(await screen.findByText('💃'.repeat(2000))).toBeOnTheScreen();
  });

  test('shows that the other member has read a message', async () => {
    const { dancer, instructor, conversation } = await renderThread(server);
    await sendMessage(dancer, conversation);

    await markRead(instructor, conversation, 2);

    expect(await screen.findByText('15:00 · Read')).toBeOnTheScreen();
  });

  test('loads the page before the oldest message', async () => {
    const fixture = await createConversation(server);
    await sendMessages(fixture.dancer, fixture.conversation, createNumberedTexts(21));
    const { device } = await renderThread(server, fixture);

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
    const { instructor, conversation } = await renderThread(server);

    await sendText('💃'.repeat(2000));

    await waitFor(async () =>
      expect(await listMessageTexts(instructor, conversation)).toContain('💃'.repeat(2000)),
    );
  });

  test.each([
    ['Use at most 2000 characters', '💃'.repeat(2001)],
    ['Write a message', '   '],
  ])('keeps a text that it refuses with "%s"', async (expectedError, text) => {
    await renderThread(server);

    await fillField('Message Lucía', text);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Message Lucía')).toHaveProp('value', text);
  });

  test('keeps the draft across a restart', async () => {
    const { device } = await renderThread(server);
    await fillField('Message Lucía', 'One more thing');

    await restartApp(device);

    await openThread();
    expect(screen.getByLabelText('Message Lucía')).toHaveDisplayValue('One more thing');
  });

  test('attaches the chosen booking', async () => {
    const { instructor, conversation, booking } = await renderThread(
      server,
      await createRequestedBooking(server),
    );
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
    await renderThread(server);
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
    await renderThread(server);
    await pressButton(buttonName);
    await pressButton(itemName);
    await pressControl('radio', /Spam/);

    await pressButton('Send report');

    expect(await screen.findByText('Thanks for telling us')).toBeOnTheScreen();
  });
});
