import { MINUTE_MS } from '@eightcount/domain/durations';
import { describe, expect, test } from 'vitest';
import {
  createBookableClass,
  createConfirmedBooking,
  createRequestedBooking,
  requestSlot,
} from '../support/bookingFactories.ts';
import { getSuccessBody } from '../support/httpClient.ts';
import {
  addConfirmedBooking,
  createCompletedBooking,
  createProposedReschedule,
} from '../support/lifecycleFactories.ts';
import {
  createConversation,
  createNumberedTexts,
  createUnreadConversation,
  markRead,
  reloadConversation,
  sendMessage,
  sendMessages,
  startConversation,
} from '../support/messagingFactories.ts';
import { createUnpublishedInstructor } from '../support/teachingFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer, createInstructor } from '../support/userFactories.ts';

const server = await startTestServer();

async function listMemberNames(user, query = '') {
  const { body } = await user.get(`/v1/conversations?query=${encodeURIComponent(query)}`);
  return body.items.map((conversation) => conversation.otherMember.displayName);
}

describe('starting', () => {
  test('lets a dancer start one with a published instructor', async () => {
    const { dancer, instructor } = await createBookableClass(server);

    const response = await startConversation(dancer, { dancer, instructor });

    expect(response.body.memberIds).toEqual([dancer.id, instructor.id]);
  });

  test('gives both members the same conversation when they start it at once', async () => {
    const fixture = await createRequestedBooking(server);

    const [dancerResponse, instructorResponse] = await Promise.all([
      startConversation(fixture.dancer, fixture),
      startConversation(fixture.instructor, fixture),
    ]);

    expect(instructorResponse).toMatchObject({ status: 200, body: { id: dancerResponse.body.id } });
  });

  test('answers not_found for an unpublished instructor', async () => {
    const dancer = await createDancer(server);
    const instructor = await createUnpublishedInstructor(server);

    const response = await startConversation(dancer, { dancer, instructor });

    expect(response.body.error.code).toBe('not_found');
  });

  test('forbids an instructor to start one with a dancer who has requested nothing', async () => {
    const { dancer, instructor } = await createBookableClass(server);

    const response = await startConversation(instructor, { dancer, instructor });

    expect(response.body.error.code).toBe('forbidden');
  });

  test('forbids a conversation with oneself', async () => {
    const instructor = await createInstructor(server);

    const response = await startConversation(instructor, { dancer: instructor, instructor });

    expect(response.body.error.code).toBe('forbidden');
  });
});

describe('listing', () => {
  test('omits a conversation without messages', async () => {
    const { instructor } = await createConversation(server);

    expect(await listMemberNames(instructor)).toEqual([]);
  });

  test('puts the conversation with the latest message first', async () => {
    const { dancer } = await createUnreadConversation(server);
    server.clock.advance(MINUTE_MS);
    const instructor = await createInstructor(server, { displayName: 'Mateo Ferrari' });
    await createUnreadConversation(server, { dancer, instructor });

    expect(await listMemberNames(dancer)).toEqual(['Mateo Ferrari', 'Lucía Reyes']);
  });

  test.each([
    ['LUCIA', ['Lucía Reyes']],
    ['rey', ['Lucía Reyes']],
    ['Hanna', []],
    ['%', []],
  ])('searches the other member’s name for %j', async (query, expectedNames) => {
    const { dancer } = await createUnreadConversation(server);

    expect(await listMemberNames(dancer, query)).toEqual(expectedNames);
  });

  test('pages through conversations of the same instant without a repeat', async () => {
    const instructor = await createInstructor(server);
    const fixtures = await Promise.all(
      Array.from({ length: 21 }, () => createUnreadConversation(server, { instructor })),
    );
    const { body: firstPage } = await instructor.get('/v1/conversations');

    const { body: secondPage } = await instructor.get(`/v1/conversations?cursor=${firstPage.nextCursor}`);

    const ids = [...firstPage.items, ...secondPage.items].map((conversation) => conversation.id);
    expect(ids.sort()).toEqual(fixtures.map(({ conversation }) => conversation.id).sort());
  });

  test('puts the 21st conversation on a second page', async () => {
    const instructor = await createInstructor(server);
    await Promise.all(Array.from({ length: 21 }, () => createUnreadConversation(server, { instructor })));
    const { nextCursor } = await getSuccessBody(instructor.get('/v1/conversations'));

    const response = await instructor.get(`/v1/conversations?cursor=${nextCursor}`);

    expect(response.body.items).toHaveLength(1);
  });

  test('gives the instructor’s teaching zone, not their device’s', async () => {
    const { dancer, instructor, conversation } = await createConversation(server);
    await instructor.patch('/v1/me', { timeZone: 'Asia/Tokyo' });

    const { otherMember } = await reloadConversation(dancer, conversation);

    expect(otherMember.timeZone).toBe('America/New_York');
  });
});

describe('bookings', () => {
  test('names the instructor’s style when there is no booking', async () => {
    const { conversation } = await createConversation(server);

    expect(conversation).toMatchObject({ styleName: 'Salsa', nearestBooking: null });
  });

  test('prefers an upcoming booking to a nearer past one', async () => {
    const fixture = await createCompletedBooking(server);
    await addConfirmedBooking(fixture, '2027-02-01T23:00:00.000Z');

    const { conversation } = await createConversation(server, fixture);

    expect(conversation.nearestBooking.startUtc).toBe('2027-02-01T23:00:00.000Z');
  });

  test('reports a pending reschedule', async () => {
    const { conversation } = await createConversation(server, await createProposedReschedule(server));

    expect(conversation.nearestBooking.hasPendingReschedule).toBe(true);
  });

  test('lists the members’ bookings without those of another dancer', async () => {
    const { instructor, danceClass, booking, conversation } = await createConversation(
      server,
      await createConfirmedBooking(server),
    );
    await requestSlot(await createDancer(server), danceClass, { startUtc: '2027-01-20T23:00:00.000Z' });

    const response = await instructor.get(`/v1/conversations/${conversation.id}/bookings`);

    expect(response.body.items).toMatchObject([{ id: booking.id }]);
  });
});

describe('read position', () => {
  async function createThreeUnreadMessages() {
    const fixture = await createConversation(server);
    await sendMessages(fixture.instructor, fixture.conversation, createNumberedTexts(3));
    return fixture;
  }

  test('does not count a user’s own messages as unread', async () => {
    const { instructor, conversation } = await createThreeUnreadMessages();

    expect((await reloadConversation(instructor, conversation)).unreadCount).toBe(0);
  });

  test('totals the unread messages of all conversations', async () => {
    const { dancer } = await createThreeUnreadMessages();
    await createUnreadConversation(server, { dancer });

    const response = await dancer.get('/v1/conversations');

    expect(response.body.totalUnreadCount).toBe(4);
  });

  test('counts only the other member’s messages after the position', async () => {
    const { dancer, conversation } = await createThreeUnreadMessages();
    await sendMessage(dancer, conversation);

    await markRead(dancer, conversation, 2);

    expect((await reloadConversation(dancer, conversation)).unreadCount).toBe(1);
  });

  test('does not move backwards', async () => {
    const { dancer, conversation } = await createThreeUnreadMessages();
    await markRead(dancer, conversation, 3);

    await markRead(dancer, conversation, 1);

    expect((await reloadConversation(dancer, conversation)).unreadCount).toBe(0);
  });

  test('does not move past the latest message', async () => {
    const { dancer, instructor, conversation } = await createThreeUnreadMessages();

    await markRead(dancer, conversation, 99);

    expect((await reloadConversation(instructor, conversation)).otherMember.lastReadSequence).toBe(3);
  });
});
