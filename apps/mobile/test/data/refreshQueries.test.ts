import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { createQueryClient, invalidateQueries, refreshQueries } from '../../src/data/queryClient';

/** Observes a query whose data is the number of its requests. */
function startFirstLoad() {
  const queryClient = createQueryClient();
  let requestCount = 0;
  const observer = new QueryObserver(queryClient, {
    queryKey: ['bookings'],
    queryFn: async () => ++requestCount,
  });
  const unsubscribe = observer.subscribe(() => {});
  return { queryClient, observer, unsubscribe };
}

test('follows a request in flight with one more for a burst of changes', async () => {
  const { queryClient, observer, unsubscribe } = startFirstLoad();

  refreshQueries(queryClient, ['bookings']);
  refreshQueries(queryClient, ['bookings']);
  refreshQueries(queryClient, ['bookings']);

  await waitFor(() => expect(observer.getCurrentResult()).toMatchObject({ data: 2, isFetching: false }));
  unsubscribe();
});

test('repeats a first load that is in flight during an invalidation', async () => {
  const { queryClient, observer, unsubscribe } = startFirstLoad();

  await invalidateQueries(queryClient, ['bookings']);

  await waitFor(() => expect(observer.getCurrentResult()).toMatchObject({ data: 2, isFetching: false }));
  unsubscribe();
});
