import type { Booking } from '@eightcount/contracts/bookings';
import type { Dependencies } from '../../dependencies.ts';
import { assertActionAllowed, type BookingInput } from './access.ts';
import { transitionAsParticipant } from './transitionBooking.ts';

export function declineBooking(dependencies: Dependencies, input: BookingInput): Promise<Booking> {
  return transitionAsParticipant(dependencies, input, 'decline', (booking, role) => {
    assertActionAllowed(booking, 'decline', role, dependencies.clock.now());
    return 'void';
  });
}
