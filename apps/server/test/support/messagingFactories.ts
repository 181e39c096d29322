import { randomUUID } from 'node:crypto';
import { getSuccessBody } from './httpClient.ts';
import { createDancer, createInstructor } from './userFactories.ts';

export function startConversation(user, { dancer, instructor }) {
  return user.post('/v1/conversations', { dancerId: dancer.id, instructorId: instructor.id });
}

/** Creates a conversation without messages, between the `dancer` and `instructor` of `fixture` or new ones. */
export async function createConversation(server, fixture = {}) {
  const dancer = fixture.dancer ?? (await createDancer(server));
  const instructor = fixture.instructor ?? (await createInstructor(server));
  const conversation = await getSuccessBody(startConversation(dancer, { dancer, instructor }));
  return { ...fixture, dancer, instructor, conversation };
}

export function sendMessage(user, conversation, fields = {}) {
  return user.post(`/v1/conversations/${conversation.id}/messages`, {
    clientMessageId: randomUUID(),
    text: 'Do I need dance shoes?',
    ...fields,
  });
}

/** Like `createConversation`, with one message from the instructor that the dancer has not read. */
export async function createUnreadConversation(server, { text = 'Socks are perfect.', ...members } = {}) {
  const fixture = await createConversation(server, members);
  const message = await getSuccessBody(sendMessage(fixture.instructor, fixture.conversation, { text }));
  return { ...fixture, message };
}

/** Returns `Step 1` to `Step <count>`. */
export function createNumberedTexts(count) {
  return Array.from({ length: count }, (_, index) => `Step ${index + 1}`);
}

export async function sendMessages(user, conversation, texts) {
  for (const text of texts) await getSuccessBody(sendMessage(user, conversation, { text }));
}

/** Returns the texts of the latest page, newest first. */
export async function listMessageTexts(user, conversation) {
  const { items } = await getSuccessBody(user.get(`/v1/conversations/${conversation.id}/messages`));
  return items.map((message) => message.text);
}

export function reloadConversation(user, conversation) {
  return getSuccessBody(user.get(`/v1/conversations/${conversation.id}`));
}

export function markRead(user, conversation, sequence) {
  return user.put(`/v1/conversations/${conversation.id}/read-position`, { sequence });
}

export function blockUser(user, blockedUser) {
  return user.put(`/v1/me/blocks/${blockedUser.id}`);
}

export function unblockUser(user, blockedUser) {
  return user.delete(`/v1/me/blocks/${blockedUser.id}`);
}
