import { hasErrorCode } from '@eightcount/contracts/requestError';
import { DAY_MS } from '@eightcount/domain/durations';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { version as appVersion } from '../../package.json';
import type { Storage } from '../ports/Storage';

type StoredQuery = DehydratedState['queries'][number];

/**
 * The resources that are stored, by the first part of their query keys, with the characters of JSON that each may
 * take. With a limit of its own, browsing cannot evict bookings or messages.
 */
const MAX_LENGTH_BY_RESOURCE = {
  catalog: 600_000,
  bookings: 300_000,
  threads: 400_000,
  conversations: 200_000,
  slots: 400_000,
  teaching: 100_000,
  operator: 2000,
};
const MAX_PAGE_COUNT = 2;
const MAX_THREAD_MESSAGE_COUNT = 60;

function truncateData({ queryKey, queryType, state }: StoredQuery): unknown {
  if (queryKey[0] === 'threads') return (state.data as unknown[]).slice(-MAX_THREAD_MESSAGE_COUNT);
  if (queryType !== 'infinite') return state.data;

  const { pages, pageParams } = state.data as InfiniteData<unknown>;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** Keeps the data of a query whose refetch failed, without the error. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  return { ...query, state: { ...query.state, data: truncateData(query), status: 'success', error: null } };
}

/** Returns the most recently updated of `queries` that fit in `maxLength` characters. */
function selectRecentQueries(queries: StoredQuery[], maxLength: number): StoredQuery[] {
  const selectedQueries = [];
  let remainingLength = maxLength;
  for (const query of queries.sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  )) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    remainingLength -= length;
    selectedQueries.push(query);
  }
  return selectedQueries;
}

function serializeCache(client: PersistedClient): string {
  const queries = Object.entries(MAX_LENGTH_BY_RESOURCE).flatMap(([resource, maxLength]) => {
    const resourceQueries = client.clientState.queries.filter(({ queryKey }) => queryKey[0] === resource);
    return selectRecentQueries(resourceQueries.map(toStoredQuery), maxLength);
  });
  // No mutation is stored: only messages are sent later, and the outbox holds those.
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

function deserializeCache(json: string): PersistedClient {
  const client = JSON.parse(json) as PersistedClient;
  for (const { queryType, state } of client.clientState.queries) {
    // JSON turned the first page's undefined cursor into null, which a refetch would send as `cursor=null`.
    if (queryType === 'infinite') (state.data as InfiniteData<unknown>).pageParams[0] = undefined;
  }
  return client;
}

/** Returns the options that store the query cache of `userId`. A new app version discards it. */
export function createOfflineCacheOptions(
  storage: Storage,
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: `cache:${userId}`,
      serialize: serializeCache,
      deserialize: deserializeCache,
    }),
    buster: appVersion,
    maxAge: 30 * DAY_MS,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && !hasErrorCode(state.error, 'not_found'),
    },
  };
}
