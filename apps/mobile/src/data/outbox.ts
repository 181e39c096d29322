import type { MemberPair } from '@eightcount/contracts/messaging';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { EMPTY_OUTBOX, getPairKey, type Draft, type OutboxStore, type QueuedMessage } from './outboxStore';

const EMPTY_DRAFT: Draft = { text: '' };

export const OutboxContext = createContext<OutboxStore | null>(null);

export function useOutboxStore(): OutboxStore {
  const store = use(OutboxContext);
  if (!store) throw new Error('useOutboxStore requires an OutboxContext provider');
  return store;
}

export function useQueuedMessages(pair: MemberPair | undefined): QueuedMessage[] {
  const pairKey = pair && getPairKey(pair);
  return useStore(
    useOutboxStore(),
    useShallow(({ messages }) => messages.filter(({ destination }) => getPairKey(destination) === pairKey)),
  );
}

/** Counts the unsent messages of all conversations, refused ones included. */
export function useQueuedMessageCount(): number {
  return useStore(useOutboxStore(), ({ messages }) => messages.length);
}

export function useDraft(pair: MemberPair): Draft {
  return useStore(useOutboxStore(), ({ drafts }) => drafts[getPairKey(pair)] ?? EMPTY_DRAFT);
}

/** Returns a function that deletes the account's unsent messages and drafts. */
export function useClearOutbox(): () => void {
  const store = useOutboxStore();
  return () => store.setState(EMPTY_OUTBOX);
}
