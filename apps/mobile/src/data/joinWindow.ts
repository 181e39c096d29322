import { toBookingState, type Booking } from '@eightcount/contracts/bookings';
import { getBookingActions, type ActionState } from '@eightcount/domain/bookingActions';
import { useNow } from './clock';
import { useParticipants } from './participants';

/** Returns `enabled` while the signed-in user can join the lesson, and otherwise the reason why not. */
export function useJoinState(booking: Booking): ActionState {
  const { role } = useParticipants(booking);
  return getBookingActions(toBookingState(booking), role, useNow()).join;
}
