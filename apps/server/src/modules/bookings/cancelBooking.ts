import type { Booking } from '@eightcount/contracts/bookings';
import { getRefundMinor } from '@eightcount/domain/refunds';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { assertActionAllowed, type BookingInput } from './access.ts';
import { transitionAsParticipant } from './transitionBooking.ts';

export function cancelBooking(
  dependencies: Dependencies,
  input: BookingInput & { expectedRefundMinor: number },
): Promise<Booking> {
  return transitionAsParticipant(dependencies, input, (booking, role) => {
    const now = dependencies.clock.now();
    assertActionAllowed(booking, 'cancel', role, now);
    const refundMinor = getRefundMinor(booking, role, now);
    if (refundMinor !== input.expectedRefundMinor) {
      throw new ApiError(
        'terms_changed',
        `The refund is ${refundMinor}, not expectedRefundMinor ${input.expectedRefundMinor}`,
      );
    }

    if (booking.status === 'requested') return { transition: 'cancel', kind: 'void' };
    return { transition: 'cancel', kind: refundMinor > 0 ? 'refund' : null };
  });
}
