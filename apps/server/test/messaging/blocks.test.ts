import { expect, test } from 'vitest';
import { createBookableClass } from '../support/bookingFactories.ts';
import {
  blockUser,
  createConversation,
  createUnreadConversation,
  listMessageTexts,
  reloadConversation,
  sendMessage,
  startConversation,
  unblockUser,
} from '../support/messagingFactories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createDancer } from '../support/userFactories.ts';

const server = await startTestServer();

test.each(['dancer', 'instructor'])(
  'stops the %s’s messages after the instructor blocks',
  async (senderRole) => {
    const fixture = await createConversation(server);
    await blockUser(fixture.instructor, fixture.dancer);

    const response = await sendMessage(fixture[senderRole], fixture.conversation);

    expect(response.body.error.code).toBe('blocked');
  },
);

test('stops a new conversation', async () => {
  const { dancer, instructor } = await createBookableClass(server);
  await blockUser(instructor, dancer);

  const response = await startConversation(dancer, { dancer, instructor });

  expect(response.body.error.code).toBe('blocked');
});

test('keeps the history readable', async () => {
  const { dancer, instructor, conversation } = await createUnreadConversation(server);

  await blockUser(instructor, dancer);

  expect(await listMessageTexts(dancer, conversation)).toEqual(['Socks are perfect.']);
});

test.each([
  ['instructor', true],
  ['dancer', false],
])('shows the instructor’s block to the %s: %s', async (role, expectedIsBlocked) => {
  const fixture = await createConversation(server);

  await blockUser(fixture.instructor, fixture.dancer);

  const { otherMember } = await reloadConversation(fixture[role], fixture.conversation);
  expect(otherMember.isBlocked).toBe(expectedIsBlocked);
});

test('allows messages after an unblock', async () => {
  const { dancer, instructor, conversation } = await createConversation(server);
  await blockUser(instructor, dancer);

  await unblockUser(instructor, dancer);

  expect((await sendMessage(dancer, conversation)).status).toBe(200);
});

test('does not let the blocked user remove the block', async () => {
  const { dancer, instructor, conversation } = await createConversation(server);
  await blockUser(instructor, dancer);

  await unblockUser(dancer, instructor);

  expect((await sendMessage(dancer, conversation)).status).toBe(403);
});

test('lists a user once after two blocks', async () => {
  const { dancer, instructor } = await createConversation(server);
  await blockUser(instructor, dancer);
  await blockUser(instructor, dancer);

  const response = await instructor.get('/v1/me/blocks');

  expect(response.body.items).toEqual([{ id: dancer.id, displayName: 'Hanna Weber', photoUrl: null }]);
});

test('forbids blocking oneself', async () => {
  const dancer = await createDancer(server);

  const response = await blockUser(dancer, dancer);

  expect(response.body.error.code).toBe('forbidden');
});

test('answers not_found for an unknown user', async () => {
  const response = await blockUser(await createDancer(server), { id: 'unknown' });

  expect(response.body.error.code).toBe('not_found');
});
