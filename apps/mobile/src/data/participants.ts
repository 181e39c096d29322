import type { Booking } from '@eightcount/contracts/bookings';
import { getOtherRole, type Role } from '@eightcount/domain/roles';
import { useUser } from './session';

/** Returns the signed-in user's role in `booking`, and the other party. */
export function useParticipants(booking: Booking): { role: Role; otherParty: Booking['dancer'] } {
  const role = useUser().id === booking.dancerId ? 'dancer' : 'instructor';
  return { role, otherParty: booking[getOtherRole(role)] };
}
