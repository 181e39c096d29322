import type { Booking, Cancellation } from '@eightcount/contracts/bookings';
import { getRefundMinor } from '@eightcount/domain/refunds';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { assertActionAllowed, getBookingAsParticipant, type BookingInput } from './access.ts';
import { getBooking } from './getBooking.ts';
import { transitionBooking } from './transitionBooking.ts';

export async function cancelBooking(
  dependencies: Dependencies,
  input: BookingInput & Cancellation,
): Promise<Booking> {
  const { booking: unsettledBooking, role } = await getBookingAsParticipant(dependencies.database, input);
  // Settling an earlier capture turns a request into a paid lesson, which the dancer did not ask to cancel.
  const { bookingId, expectedRefundMinor, expectedStatus = unsettledBooking.status } = input;

  await transitionBooking(dependencies, { bookingId, transition: 'cancel', actorRole: role }, (booking) => {
    const now = dependencies.clock.now();
    assertActionAllowed(booking, 'cancel', role, now);
    const refundMinor = getRefundMinor(booking, role, now);
    const isUnexpectedCharge = booking.status !== expectedStatus && refundMinor === 0;
    if (refundMinor !== expectedRefundMinor || isUnexpectedCharge) {
      throw new ApiError(
        'terms_changed',
        `The booking is ${booking.status} with a refund of ${refundMinor}, expected ${expectedStatus} with ${expectedRefundMinor}`,
      );
    }

    if (booking.status === 'requested') return 'void';
    return refundMinor > 0 ? 'refund' : null;
  });
  return getBooking(dependencies, input);
}
