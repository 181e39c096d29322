import { toBookingState, type Booking } from '@eightcount/contracts/bookings';
import { routes } from '@eightcount/contracts/routes';
import { isNoShowClaimPeriod } from '@eightcount/domain/attendance';
import { SECOND_MS } from '@eightcount/domain/durations';
import { useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from './api';
import { bookingKeys, useBookingMutation } from './bookings';
import { useNow } from './clock';
import { useParticipants } from './participants';

/** The offer depends on time spent in the call, so no event announces a change. */
const REFETCH_INTERVAL_MS = 15 * SECOND_MS;

export function useIsNoShowClaimable(booking: Booking): boolean {
  const api = useApi();
  const now = useNow();
  const { role } = useParticipants(booking);
  const isPossible = role === 'dancer' && isNoShowClaimPeriod(toBookingState(booking), now);
  const offerQuery = useQuery({
    queryKey: [...bookingKeys.all, 'noShowOffer', booking.id],
    queryFn: () => api.request(routes.getNoShowOffer, { params: { id: booking.id } }),
    enabled: isPossible,
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });
  return isPossible && offerQuery.data?.isClaimable === true;
}

export function useClaimNoShow(): UseMutationResult<Booking, Error, string> {
  const api = useApi();
  return useBookingMutation((id) => api.request(routes.claimNoShow, { params: { id } }));
}
