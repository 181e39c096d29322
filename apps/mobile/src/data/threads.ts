import type { Conversation, Message, MessageListQuery } from '@eightcount/contracts/messaging';
import { routes } from '@eightcount/contracts/routes';
import {
  noop,
  useMutation,
  useQuery,
  useQueryClient,
  type DefinedUseQueryResult,
  type QueryClient,
  type UnusedSkipTokenOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import type { ApiClient } from '../api/apiClient';
import { useApi } from './api';
import { seedBooking } from './bookings';
import { conversationKeys } from './conversations';
import { refreshQueries } from './queryClient';
import { dropMessagesBeforeGap, getOldestSequence, hasGap, mergeMessages } from './threadMessages';

export const threadKeys = {
  all: ['threads'],
  detail: (conversationId: string) => ['threads', conversationId] as const,
};

function getCachedThread(queryClient: QueryClient, conversationId: string): Message[] {
  return queryClient.getQueryData(threadKeys.detail(conversationId)) ?? [];
}

/** Returns a page of messages, newest first, and caches the bookings that they attach. */
async function fetchMessages(
  api: ApiClient,
  queryClient: QueryClient,
  conversationId: string,
  query: MessageListQuery,
): Promise<Message[]> {
  const { items, bookings } = await api.request(routes.listMessages, {
    params: { id: conversationId },
    query,
  });
  for (const booking of bookings) seedBooking(queryClient, booking);
  return items;
}

/** A refetch loads the latest page only, however many pages the thread holds. */
export function createThreadQueryOptions(
  api: ApiClient,
  conversationId: string,
): UnusedSkipTokenOptions<Message[]> {
  return {
    queryKey: threadKeys.detail(conversationId),
    async queryFn({ client }) {
      const items = await fetchMessages(api, client, conversationId, {});
      const thread = mergeMessages(getCachedThread(client, conversationId), items);
      return dropMessagesBeforeGap(thread, items.at(-1)?.sequence ?? 1);
    },
    staleTime: 0,
    // The default compares by index, so it would copy every message when older ones are prepended.
    structuralSharing: (previousThread, thread) =>
      shallow(previousThread, thread) ? previousThread : thread,
  };
}

/** Adds a new message, from the socket or from the outbox, to its thread and to the conversation list. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = threadKeys.detail(message.conversationId);
  const thread = mergeMessages(getCachedThread(queryClient, message.conversationId), [message]);
  queryClient.setQueryData(queryKey, thread);
  if (hasGap(thread)) refreshQueries(queryClient, queryKey);
  refreshQueries(queryClient, conversationKeys.lists);
}

/** Returns the loaded messages, oldest first. The conversation's latest message is there before any response. */
export function useThread({ id, lastMessage }: Conversation): DefinedUseQueryResult<Message[]> {
  return useQuery({
    ...createThreadQueryOptions(useApi(), id),
    initialData: lastMessage ? [lastMessage] : [],
  });
}

/** Loads the messages of a linked conversation together with the conversation, not after it. */
export function usePrefetchThread(conversationId: string | undefined): void {
  const api = useApi();
  const queryClient = useQueryClient();
  useEffect(() => {
    // `useThread` repeats a failed request, and shows its error.
    if (conversationId) queryClient.query(createThreadQueryOptions(api, conversationId)).catch(noop);
  }, [api, conversationId, queryClient]);
}

export async function loadOlderMessages(
  api: ApiClient,
  queryClient: QueryClient,
  conversationId: string,
): Promise<void> {
  const items = await fetchMessages(api, queryClient, conversationId, {
    beforeSequence: getOldestSequence(getCachedThread(queryClient, conversationId)),
  });
  const thread = getCachedThread(queryClient, conversationId);
  queryClient.setQueryData(
    threadKeys.detail(conversationId),
    dropMessagesBeforeGap(mergeMessages(thread, items), getOldestSequence(thread)),
  );
}

export function useLoadOlderMessages(conversationId: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => loadOlderMessages(api, queryClient, conversationId) });
}
