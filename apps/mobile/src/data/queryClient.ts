import { isTransientError } from '@eightcount/contracts/requestError';
import { SECOND_MS } from '@eightcount/domain/durations';
import { QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        // A query that is garbage-collected would also leave the offline cache.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
        retryDelay: 500,
      },
      mutations: {
        // The default would pause an offline mutation and send it later.
        networkMode: 'always',
        // Short, since variables hold passwords. Not 0: a pending mutation without observers is polled at this interval.
        gcTime: 500,
      },
    },
  });
}

function listQueries(queryClient: QueryClient, queryKeys: QueryKey[]): Query[] {
  return queryKeys.flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }));
}

async function refreshQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const filters = { queryKey, exact: true };
  await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/**
 * Invalidates the queries under `queryKeys` after a change on the server. Unlike `invalidateQueries`, it first waits
 * for a request in flight, whose response may predate the change. A burst of calls thus shares one further request.
 */
export function refreshQueries(queryClient: QueryClient, ...queryKeys: QueryKey[]): void {
  for (const { queryKey } of listQueries(queryClient, queryKeys)) void refreshQuery(queryClient, queryKey);
}

/** Resolves once the queries under `queryKeys` that are in use have been refetched. */
export async function invalidateQueries(queryClient: QueryClient, ...queryKeys: QueryKey[]): Promise<void> {
  // React Query restarts a refetch in flight, but not a first load, whose response may predate the change.
  const loadingQueries = listQueries(queryClient, queryKeys).filter(
    ({ state }) => state.data === undefined && state.fetchStatus === 'fetching',
  );
  for (const { queryKey } of loadingQueries) void refreshQuery(queryClient, queryKey);
  await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
