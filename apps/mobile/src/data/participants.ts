import type { Booking } from '@eightcount/contracts/bookings';
import { getFirstName } from '@eightcount/domain/names';
import { getOtherRole, type Role } from '@eightcount/domain/roles';
import { useUser } from './session';

export interface Participants {
  /** The signed-in user's role in the booking. */
  role: Role;
  otherParty: Booking['dancer'];
  otherFirstName: string;
}

export function useParticipants(booking: Booking): Participants {
  const role = useUser().id === booking.dancerId ? 'dancer' : 'instructor';
  const otherParty = booking[getOtherRole(role)];
  return { role, otherParty, otherFirstName: getFirstName(otherParty.displayName) };
}
