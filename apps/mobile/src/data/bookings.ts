import type { Booking, BookingListQuery, BookingRequest } from '@eightcount/contracts/bookings';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { routes } from '@eightcount/contracts/routes';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from './api';
import { catalogKeys } from './catalog';
import { findCachedItem, usePagedQuery, type PagedQuery } from './paging';
import { slotKeys } from './slots';

export const bookingKeys = {
  all: ['bookings'],
  lists: ['bookings', 'list'],
  list: (query: BookingListQuery) => ['bookings', 'list', query] as const,
  detail: (bookingId: string) => ['bookings', 'detail', bookingId] as const,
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

function useBookingMutation<Input>(
  sendRequest: (input: Input) => Promise<Booking>,
): UseMutationResult<Booking, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (booking) => queryClient.setQueryData(bookingKeys.detail(booking.id), booking),
    async onError(error) {
      if (hasErrorCode(error, 'terms_changed'))
        await queryClient.invalidateQueries({ queryKey: catalogKeys.all });
    },
    // A refusal also means that the cached data is out of date.
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: bookingKeys.all });
      void queryClient.invalidateQueries({ queryKey: slotKeys.all });
    },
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
