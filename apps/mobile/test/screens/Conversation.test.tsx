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
import { fillField, pressButton, pressControl, sendText } from '../support/actions';
import { openLink, openThread } from '../support/navigation';
import { renderApp, renderThread, restartApp } from '../support/renderApp';
import { setUpTestServer } from '../support/testServer';

const server = setUpTestServer();

describe('thread', () => {
  test('shows the other member’s local time', async () => {
    await renderThread(server);

    expect(await screen.findByText('09:00 in New York')).toBeOnTheScreen();
  });

  test('suggests a first message when it is empty', async () => {
    const { dancer, conversation } = await createConversation(server);
    const device = await renderApp(server, dancer);

    await openLink(device, `/conversations/${conversation.id}`);

    expect(await screen.findByText('Say hello to Lucía')).toBeOnTheScreen();
  });

  test('separates days in the reader’s zone', async () => {
    await server.freezeClock('2027-01-12T22:59:00Z');
    const fixture = await createUnreadConversation(server);
    await server.freezeClock('2027-01-12T23:01:00Z');

    await renderThread(server, fixture);

    await waitFor(() => expect(screen.getAllByText(/^(Yesterday|Today)$/)).toHaveLength(2));
  });

  test('shows the latest message while the history loads', async () => {
    const device = await renderApp(server, (await createUnreadConversation(server)).dancer);
    device.network.injectFault(/GET .*\/messages/, 'stall');

    await openThread();

    expect(await screen.findByText('Socks are perfect.')).toBeOnTheScreen();
  });

  test('shows an error when the history does not load', async () => {
    const device = await renderApp(server, (await createUnreadConversation(server)).dancer);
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

    await waitFor(() => expect(screen.queryByText('Show earlier messages')).not.toBeOnTheScreen());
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

  describe.each([
    ['2,001 emoji', '💃'.repeat(2001), 'Use at most 2000 characters'],
    ['only spaces', '   ', 'Write a message'],
  ])('with %s', (_description, text, expectedError) => {
    test('keeps the text under its error', async () => {
      await renderThread(server);

      await fillField('Message Lucía', text);

      await screen.findByText(expectedError);
      expect(screen.getByLabelText('Message Lucía')).toHaveProp('value', text);
    });

    test('disables Send', async () => {
      await renderThread(server);

      await fillField('Message Lucía', text);

      expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    });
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
