import type { Booking } from '@eightcount/contracts/bookings';
import { isNoShowClaimable } from '@eightcount/domain/attendance';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BookingInput } from './access.ts';
import { listAttendances } from './attendances.ts';
import { transitionAsParticipant } from './transitionBooking.ts';

export function claimNoShow(dependencies: Dependencies, input: BookingInput): Promise<Booking> {
  return transitionAsParticipant(dependencies, input, 'claimNoShow', async (booking, role, transaction) => {
    if (role !== 'dancer') {
      throw new ApiError('forbidden', `Only the dancer of booking ${booking.id} can claim a no-show`);
    }
    const attendances = await listAttendances(transaction, booking.id);
    if (!isNoShowClaimable(booking, attendances, dependencies.clock.now())) {
      throw new ApiError(
        'invalid_transition',
        `The time or the attendance of ${booking.status} booking ${booking.id} allows no no-show claim`,
      );
    }
    return 'refund' as const;
  });
}
