import type { Booking } from '@eightcount/contracts/bookings';
import type { Dependencies } from '../../dependencies.ts';
import { assertActionAllowed, type BookingInput } from './access.ts';
import { transitionAsParticipant } from './transitionBooking.ts';

export function confirmBooking(dependencies: Dependencies, input: BookingInput): Promise<Booking> {
  return transitionAsParticipant(dependencies, input, 'confirm', (booking, role) => {
    assertActionAllowed(booking, 'confirm', role, dependencies.clock.now());
    return 'capture';
  });
}
