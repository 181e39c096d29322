import type { MemberPair, MessageInput } from '@eightcount/contracts/messaging';
import type { RequestErrorCode } from '@eightcount/contracts/requestError';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Storage } from '../ports/Storage';
import { createClientId } from './createClientId';

/** `conversationId` is null if the conversation is not known yet, as for a first message written offline. */
export type MessageDestination = MemberPair & { conversationId: string | null };

export type Draft = Pick<MessageInput, 'text' | 'attachment'>;

export interface QueuedMessage extends MessageInput {
  destination: MessageDestination;
  /** The error with which the server refused the message. Such a message waits for the user. */
  refusalCode: RequestErrorCode | null;
}

interface OutboxState {
  /** In the order of sending. */
  messages: QueuedMessage[];
  /** By `getPairKey`. */
  drafts: Record<string, Draft | undefined>;
}

export type OutboxStore = StoreApi<OutboxState>;

export const EMPTY_OUTBOX: OutboxState = { messages: [], drafts: {} };

/** A change to `OutboxState` needs a new version and a `migrate` option: without one, zustand discards the state. */
const OUTBOX_VERSION = 1;

/** Creates the store of an account's unsent messages and drafts. Each change is written to `storage` at once. */
export function createOutboxStore(storage: Storage, userId: string): OutboxStore {
  return createStore(
    persist(() => EMPTY_OUTBOX, {
      name: `outbox:${userId}`,
      version: OUTBOX_VERSION,
      storage: createJSONStorage(() => storage),
    }),
  );
}

export function getPairKey({ dancerId, instructorId }: MemberPair): string {
  return `${dancerId}:${instructorId}`;
}

export function saveDraft(store: OutboxStore, pair: MemberPair, draft: Draft): void {
  const isEmpty = draft.text === '' && !draft.attachment;
  store.setState(({ drafts }) => ({
    drafts: { ...drafts, [getPairKey(pair)]: isEmpty ? undefined : draft },
  }));
}

/** Moves the draft into the queue, in one write. A double tap finds no draft the second time. */
export function enqueueDraft(store: OutboxStore, destination: MessageDestination): void {
  const { messages, drafts } = store.getState();
  const { [getPairKey(destination)]: draft, ...otherDrafts } = drafts;
  if (!draft) return;

  const message: QueuedMessage = {
    clientMessageId: createClientId(),
    text: draft.text.trim(),
    attachment: draft.attachment,
    destination,
    refusalCode: null,
  };
  store.setState({ messages: [...messages, message], drafts: otherDrafts });
}

function omitMessage(messages: QueuedMessage[], { clientMessageId }: QueuedMessage): QueuedMessage[] {
  return messages.filter((message) => message.clientMessageId !== clientMessageId);
}

export function removeQueuedMessage(store: OutboxStore, message: QueuedMessage): void {
  store.setState(({ messages }) => ({ messages: omitMessage(messages, message) }));
}

/** Moves a refused message to the end of the queue. */
export function retryQueuedMessage(store: OutboxStore, message: QueuedMessage): void {
  store.setState(({ messages }) => ({
    messages: [...omitMessage(messages, message), { ...message, refusalCode: null }],
  }));
}

export function markMessageRefused(
  store: OutboxStore,
  { clientMessageId }: QueuedMessage,
  refusalCode: RequestErrorCode,
): void {
  store.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientMessageId === clientMessageId ? { ...message, refusalCode } : message,
    ),
  }));
}
