import { toBookingState, type Booking } from '@eightcount/contracts/bookings';
import { getBookingActions, type ActionState, type BookingAction } from '@eightcount/domain/bookingActions';
import { useNow } from './clock';
import { useParticipants } from './participants';

/** Returns the current state of each of the signed-in user's actions on `booking`. */
export function useBookingActions(booking: Booking): Record<BookingAction, ActionState> {
  const { role } = useParticipants(booking);
  return getBookingActions(toBookingState(booking), role, useNow());
}
