import { describe, expect, test } from 'vitest';
import { runJobsAt } from '../support/lifecycleFactories.ts';
import { blockUser, createConversation, markRead, sendMessage } from '../support/messagingFactories.ts';
import {
  disableNotifications,
  getLatestMail,
  listDeliveredMails,
  listDeliveredPushes,
  registerDevice,
} from '../support/notificationFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createEmail } from '../support/userFactories.ts';

const server = await startTestServer();

describe('push', () => {
  test('carries the message to the other member', async () => {
    const { dancer, instructor, conversation } = await createConversation(server);
    const token = await registerDevice(server, instructor);

    await sendMessage(dancer, conversation, { text: 'Do I need dance shoes?' });

    expect(await listDeliveredPushes(server, token)).toMatchObject([
      {
        title: 'Hanna Weber',
        body: 'Do I need dance shoes?',
        data: { type: 'message_received', conversationId: conversation.id, role: 'instructor' },
      },
    ]);
  });

  test('names a sender without a name as Someone', async () => {
    const dancer = await server.signIn(createEmail());
    const { instructor, conversation } = await createConversation(server, { dancer });
    const token = await registerDevice(server, instructor);

    await sendMessage(dancer, conversation);

    expect(await listDeliveredPushes(server, token)).toMatchObject([{ title: 'Someone' }]);
  });

  test('shortens 2,000 emoji to an excerpt', async () => {
    const { dancer, instructor, conversation } = await createConversation(server);
    const token = await registerDevice(server, instructor);

    await sendMessage(dancer, conversation, { text: '💃'.repeat(2000) });

    expect(await listDeliveredPushes(server, token)).toMatchObject([
      { body: `${'💃'.repeat(249)}…`, data: { type: 'message_received' } },
    ]);
  });
});

describe('e-mail about a message sent at 14:00', () => {
  const DUE_TIME = '2027-01-12T14:15:00.000Z';

  async function createUnreadMessage() {
    const fixture = await createConversation(server);
    await sendMessage(fixture.dancer, fixture.conversation, { text: 'Do I need dance shoes?' });
    return fixture;
  }

  test.each([
    ['2027-01-12T14:14:59.999Z', 0],
    ['2027-01-12T14:15:00.000Z', 1],
  ])('at %s, has been sent %i times', async (now, expectedCount) => {
    const { instructor } = await createUnreadMessage();

    server.clock.freeze(now);

    expect(await listDeliveredMails(server, instructor)).toHaveLength(expectedCount);
  });

  test('quotes the message, with its time in the reader’s zone', async () => {
    const { instructor } = await createUnreadMessage();

    server.clock.freeze(DUE_TIME);

    expect((await getLatestMail(server, instructor)).text).toContain(
      'Hanna Weber · Tue 12 Jan, 09:00:\n> Do I need dance shoes?',
    );
  });

  test('is not sent once the message is read', async () => {
    const { instructor, conversation } = await createUnreadMessage();
    await markRead(instructor, conversation, 1);

    server.clock.freeze(DUE_TIME);

    expect(await listDeliveredMails(server, instructor)).toEqual([]);
  });

  test('is not sent once the sender is blocked', async () => {
    const { instructor, dancer } = await createUnreadMessage();
    await blockUser(instructor, dancer);

    server.clock.freeze(DUE_TIME);

    expect(await listDeliveredMails(server, instructor)).toEqual([]);
  });

  test('honours the messages setting', async () => {
    const { instructor } = await createUnreadMessage();
    await disableNotifications(instructor, 'messages', 'email');

    server.clock.freeze(DUE_TIME);

    expect(await listDeliveredMails(server, instructor)).toEqual([]);
  });

  test('is not repeated for a later message while the conversation stays unread', async () => {
    const { instructor, dancer, conversation } = await createUnreadMessage();
    await runJobsAt(server, DUE_TIME);

    await sendMessage(dancer, conversation, { text: 'Or will socks do?' });
    server.clock.freeze('2027-01-12T15:00:00Z');

    expect(await listDeliveredMails(server, instructor)).toHaveLength(1);
  });

  test('is sent again for a message that follows the reading', async () => {
    const { instructor, dancer, conversation } = await createUnreadMessage();
    await runJobsAt(server, DUE_TIME);
    await markRead(instructor, conversation, 1);

    await sendMessage(dancer, conversation, { text: 'Or will socks do?' });
    server.clock.freeze('2027-01-12T15:00:00Z');

    expect((await getLatestMail(server, instructor)).text).toContain('> Or will socks do?');
  });
});
