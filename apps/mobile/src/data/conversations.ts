import type { Booking } from '@eightcount/contracts/bookings';
import type { Conversation, ConversationPage, MemberPair } from '@eightcount/contracts/messaging';
import { routes } from '@eightcount/contracts/routes';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './api';
import { bookingKeys } from './bookings';
import { useIsOnline } from './connectivity';
import { getPairKey } from './outboxStore';
import { flattenPages, usePagedQuery, type PagedQuery } from './paging';
import { refreshQueries } from './queryClient';

type ConversationReference = { conversationId: string } | MemberPair;

export const conversationKeys = {
  all: ['conversations'],
  lists: ['conversations', 'list'],
  list: (query: string) => ['conversations', 'list', { query }] as const,
  details: ['conversations', 'detail'],
  detail: (reference: ConversationReference) => ['conversations', 'detail', reference] as const,
};

function useConversationPages<Result>(
  query: string,
  select: (data: InfiniteData<ConversationPage>) => Result,
): UseInfiniteQueryResult<Result> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: conversationKeys.list(query),
    queryFn: ({ pageParam: cursor }) => api.request(routes.listConversations, { query: { query, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
    select,
  });
}

/** `query` is part of the other member's name, or empty. */
export function useConversations(query: string): PagedQuery<Conversation> {
  return useConversationPages(query, flattenPages<Conversation>);
}

/** Shares the list's request, so that the count always agrees with the rows. */
export function useUnreadMessageCount(): number {
  return useConversationPages('', ({ pages }) => pages[0]?.totalUnreadCount).data ?? 0;
}

function findCachedConversation(
  queryClient: QueryClient,
  reference: ConversationReference,
): Conversation | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ConversationPage>>({ queryKey: conversationKeys.lists })
    .flatMap(([, data]) => flattenPages(data))
    .find((conversation) =>
      'conversationId' in reference
        ? conversation.id === reference.conversationId
        : getPairKey(conversation) === getPairKey(reference),
    );
}

/** Given a pair of members who have no conversation, it creates theirs. */
export function useConversation(reference: ConversationReference): UseQueryResult<Conversation> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: conversationKeys.detail(reference),
    queryFn: () =>
      'conversationId' in reference
        ? api.request(routes.getConversation, { params: { id: reference.conversationId } })
        : api.request(routes.startConversation, { body: reference }),
    initialData: () => findCachedConversation(queryClient, reference),
    staleTime: 0,
  });
}

export function useConversationBookings(conversationId: string): PagedQuery<Booking> {
  const api = useApi();
  return usePagedQuery([...bookingKeys.lists, { conversationId }], (cursor) =>
    api.request(routes.listConversationBookings, { params: { id: conversationId }, query: { cursor } }),
  );
}

/** The mutation takes the sequence of the latest message that the user has seen. */
export function useMarkConversationRead(conversationId: string): UseMutationResult<void, Error, number> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (sequence) =>
      api.request(routes.markConversationRead, { params: { id: conversationId }, body: { sequence } }),
    onSuccess: () => refreshQueries(queryClient, conversationKeys.lists),
  });
}
