import type { Booking } from '@eightcount/contracts/bookings';
import { isNoShowClaimable } from '@eightcount/domain/attendance';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BookingInput } from './access.ts';
import { listAttendances } from './attendances.ts';
import { transitionAsParticipant } from './transitionBooking.ts';

export async function claimNoShow(dependencies: Dependencies, input: BookingInput): Promise<Booking> {
  const attendances = await listAttendances(dependencies.database, input.bookingId);
  return transitionAsParticipant(dependencies, input, (booking, role) => {
    if (role !== 'dancer') {
      throw new ApiError('forbidden', `Only the dancer of booking ${booking.id} can claim a no-show`);
    }
    if (!isNoShowClaimable(booking, attendances, dependencies.clock.now())) {
      throw new ApiError(
        'invalid_transition',
        `The time or the attendance of ${booking.status} booking ${booking.id} allows no no-show claim`,
      );
    }
    return { transition: 'claimNoShow', kind: 'refund' };
  });
}
