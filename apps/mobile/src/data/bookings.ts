import type {
  Booking,
  BookingEvent,
  BookingListQuery,
  BookingRequest,
  Cancellation,
  PendingCounts,
  Reschedule,
} from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { routes } from '@eightcount/contracts/routes';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './api';
import { catalogKeys } from './catalog';
import { findCachedItem, usePagedQuery, type PagedQuery } from './paging';
import { invalidateQueries, refreshQueries } from './queryClient';
import { slotKeys } from './slots';

/** The key of every query that a booking's change affects starts with `all`. */
export const bookingKeys = {
  all: ['bookings'],
  lists: ['bookings', 'list'],
  list: (query: BookingListQuery) => ['bookings', 'list', query] as const,
  detail: (bookingId: string) => ['bookings', 'detail', bookingId] as const,
  events: (bookingId: string) => ['bookings', 'events', bookingId] as const,
  pendingCounts: ['bookings', 'pendingCounts'],
};

export function useBookings(query: BookingListQuery): PagedQuery<Booking> {
  const api = useApi();
  return usePagedQuery(bookingKeys.list(query), (cursor) =>
    api.request(routes.listBookings, { query: { ...query, cursor } }),
  );
}

export function useBooking(bookingId: string): UseQueryResult<Booking> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: bookingKeys.detail(bookingId),
    queryFn: () => api.request(routes.getBooking, { params: { id: bookingId } }),
    initialData: () => findCachedItem<Booking>(queryClient, bookingKeys.lists, bookingId),
    initialDataUpdatedAt: 0,
  });
}

export function useBookingEvents(bookingId: string): UseQueryResult<BookingEvent[]> {
  const api = useApi();
  return useQuery({
    queryKey: bookingKeys.events(bookingId),
    queryFn: async () => (await api.request(routes.listBookingEvents, { params: { id: bookingId } })).items,
  });
}

export function usePendingCounts(): UseQueryResult<PendingCounts> {
  const api = useApi();
  return useQuery({
    queryKey: bookingKeys.pendingCounts,
    queryFn: () => api.request(routes.getPendingCounts, {}),
  });
}

/** Returns a function that refetches every query under `bookingKeys.all`. */
export function useRefetchBookings(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateQueries(queryClient, bookingKeys.all);
}

/** Updates the lists too, so that no row offers an action again before its list is refetched. */
function storeBooking(queryClient: QueryClient, booking: Booking): void {
  const updatePage = (page: Page<Booking>): Page<Booking> => ({
    ...page,
    items: page.items.map((item) => (item.id === booking.id ? booking : item)),
  });
  queryClient.setQueryData(bookingKeys.detail(booking.id), booking);
  queryClient.setQueriesData<InfiniteData<Page<Booking>>>(
    { queryKey: bookingKeys.lists },
    (list) => list && { ...list, pages: list.pages.map(updatePage) },
  );
}

/** Lets `useBooking` show a booking that came with another response, while it refetches it. */
export function seedBooking(queryClient: QueryClient, booking: Booking): void {
  const queryKey = bookingKeys.detail(booking.id);
  if (!queryClient.getQueryData(queryKey)) queryClient.setQueryData(queryKey, booking, { updatedAt: 0 });
}

export function updateCachedBooking(
  queryClient: QueryClient,
  bookingId: string,
  changes: Partial<Booking>,
): void {
  queryClient.setQueryData<Booking>(
    bookingKeys.detail(bookingId),
    (booking) => booking && { ...booking, ...changes },
  );
}

/** Runs after a refusal too, which also means that the cached data is out of date. */
async function refetchAfterMutation(queryClient: QueryClient, error: Error | null): Promise<void> {
  const queryKeys = [bookingKeys.all, slotKeys.all, catalogKeys.all];
  if (hasErrorCode(error, 'terms_changed')) {
    // The screen shows the new terms together with this error, so it waits for them.
    await invalidateQueries(queryClient, ...queryKeys);
  } else {
    refreshQueries(queryClient, ...queryKeys);
  }
}

export function useBookingMutation<Input>(
  sendRequest: (input: Input) => Promise<Booking>,
): UseMutationResult<Booking, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (booking) => storeBooking(queryClient, booking),
    onSettled: (_booking, error) => refetchAfterMutation(queryClient, error),
  });
}

export function useRequestBooking(): UseMutationResult<Booking, Error, BookingRequest> {
  const api = useApi();
  return useBookingMutation((body) => api.request(routes.requestBooking, { body }));
}

export function useConfirmBooking(): UseMutationResult<Booking, Error, string> {
  const api = useApi();
  return useBookingMutation((id) => api.request(routes.confirmBooking, { params: { id } }));
}

export function useDeclineBooking(): UseMutationResult<Booking, Error, string> {
  const api = useApi();
  return useBookingMutation((id) => api.request(routes.declineBooking, { params: { id } }));
}

export function useCancelBooking(id: string): UseMutationResult<Booking, Error, Cancellation> {
  const api = useApi();
  return useBookingMutation((body) => api.request(routes.cancelBooking, { params: { id }, body }));
}

export function useRenewPayment(): UseMutationResult<Booking, Error, string> {
  const api = useApi();
  return useBookingMutation((id) => api.request(routes.renewPayment, { params: { id } }));
}

export function useSaveInstructorNote(id: string): UseMutationResult<Booking, Error, { text: string }> {
  const api = useApi();
  return useBookingMutation((body) => api.request(routes.saveInstructorNote, { params: { id }, body }));
}

export function useProposeReschedule(
  id: string,
): UseMutationResult<Reschedule, Error, { newStartUtc: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.request(routes.proposeReschedule, { params: { id }, body }),
    onSuccess: (pendingReschedule) => updateCachedBooking(queryClient, id, { pendingReschedule }),
    onSettled: (_reschedule, error) => refetchAfterMutation(queryClient, error),
  });
}

export function useAcceptReschedule(): UseMutationResult<Booking, Error, string> {
  const api = useApi();
  return useBookingMutation((id) => api.request(routes.acceptReschedule, { params: { id } }));
}

/** Rejects the other party's proposal, or withdraws the user's own. */
export function useRejectReschedule(): UseMutationResult<Booking, Error, string> {
  const api = useApi();
  return useBookingMutation((id) => api.request(routes.rejectReschedule, { params: { id } }));
}
