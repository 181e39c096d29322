import type { Page } from '@eightcount/contracts/primitives';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** A paged list. `data` holds the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export function flattenPages<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  { keepsPreviousItems = false }: { keepsPreviousItems?: boolean } = {},
): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    select: flattenPages<Item>,
  });
}

/** Appends the next page, if there is one. During a refetch, it does so once the refetch has ended. */
export async function loadNextPage<Item>(query: PagedQuery<Item>): Promise<void> {
  if (!query.hasNextPage) return;
  // During a refetch, this call only waits for it.
  const result = await query.fetchNextPage({ cancelRefetch: false });
  const hasGrown = (result.data?.length ?? 0) > (query.data?.length ?? 0);
  if (!hasGrown && !result.isFetchNextPageError) await loadNextPage(result);
}

/** Returns the item with `id` from the cached lists under `queryKey`, so that its screen opens without a request. */
export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, data]) => flattenPages(data))
    .find((item) => item.id === id);
}
