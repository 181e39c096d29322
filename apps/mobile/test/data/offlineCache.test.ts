import { RequestError } from '@eightcount/contracts/requestError';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createOfflineCacheOptions } from '../../src/data/offlineCache';
import { createQueryClient } from '../../src/data/queryClient';

const QUERY_KEY = ['bookings', 'detail', 'first'];

/** Saves the cache of `queryClient` for the user `hanna`, and returns a new client restored from the storage. */
async function saveAndRestore(queryClient, { restoredUserId = 'hanna', ...saveOptions } = {}) {
  const storage = createFakeStorage();
  const restoredClient = createQueryClient();
  await persistQueryClientSave({
    ...createOfflineCacheOptions(storage, 'hanna'),
    ...saveOptions,
    queryClient,
  });
  await persistQueryClientRestore({
    ...createOfflineCacheOptions(storage, restoredUserId),
    queryClient: restoredClient,
  });
  return restoredClient;
}

function createClientWithBooking() {
  const queryClient = createQueryClient();
  queryClient.setQueryData(QUERY_KEY, 'booking', { updatedAt: 1 });
  return queryClient;
}

function listQueryKeys(queryClient) {
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey);
}

test('restores nothing for another account', async () => {
  const restoredClient = await saveAndRestore(createClientWithBooking(), { restoredUserId: 'tom' });

  expect(listQueryKeys(restoredClient)).toEqual([]);
});

test('discards the cache of another app version', async () => {
  const restoredClient = await saveAndRestore(createClientWithBooking(), { buster: '0.9.0' });

  expect(listQueryKeys(restoredClient)).toEqual([]);
});

test.each([
  ['network_error', 'booking'],
  ['not_found', undefined],
])('after a refetch fails with %s, restores %s', async (code, expectedData) => {
  const queryClient = createClientWithBooking();
  const queryFn = () => Promise.reject(new RequestError(code, 'Request failed'));
  await queryClient.prefetchQuery({ queryKey: QUERY_KEY, queryFn, retry: false });

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(QUERY_KEY)).toBe(expectedData);
});

test('evicts the oldest query of the resource that exceeds its limit', async () => {
  const queryClient = createClientWithBooking();
  queryClient.setQueryData(['catalog', 'older'], 'x'.repeat(400_000), { updatedAt: 2 });
  queryClient.setQueryData(['catalog', 'newer'], 'x'.repeat(400_000), { updatedAt: 3 });

  expect(listQueryKeys(await saveAndRestore(queryClient))).toEqual([['catalog', 'newer'], QUERY_KEY]);
});

test('stores the latest 60 messages of a thread', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(
    ['threads', 'first'],
    Array.from({ length: 100 }, (_, index) => ({ sequence: index + 1 })),
  );

  const restoredClient = await saveAndRestore(queryClient);

  expect(restoredClient.getQueryData(['threads', 'first'])[0]).toEqual({ sequence: 41 });
});

test('refetches the first two pages of a restored list, starting without a cursor', async () => {
  const listOptions = {
    queryKey: ['catalog', 'list'],
    queryFn: ({ pageParam }) => `page at ${pageParam}`,
    initialPageParam: undefined,
    getNextPageParam: (_page, pages) => pages.length,
    staleTime: 0,
  };
  const queryClient = createQueryClient();
  await queryClient.fetchInfiniteQuery({ ...listOptions, pages: 3 });
  const restoredClient = await saveAndRestore(queryClient);

  const { pages } = await restoredClient.fetchInfiniteQuery(listOptions);

  expect(pages).toEqual(['page at undefined', 'page at 1']);
});
