import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingRow } from './queries.ts';
import { transitionAsSystem, transitionBooking } from './transitionBooking.ts';

/** Cancels a request with a void, or a confirmed booking with a full refund. Does nothing if the booking has ended. */
export function cancelBookingAsOperator(dependencies: Dependencies, bookingId: string): Promise<void> {
  return transitionAsSystem(dependencies, bookingId, 'cancel', (booking) =>
    booking.status === 'requested' ? 'void' : 'refund',
  );
}

/** Refunds a captured payment in full. A confirmed booking is cancelled; a completed or cancelled one keeps its status. */
export async function refundBookingAsOperator(dependencies: Dependencies, bookingId: string): Promise<void> {
  const { status } = await getBookingRow(dependencies.database, bookingId);
  const transition = status === 'confirmed' ? 'cancel' : 'refund';

  await transitionBooking(dependencies, { bookingId, transition, actorRole: null }, (booking) => {
    if (booking.status === status && booking.paymentStatus === 'captured') return 'refund';
    throw new ApiError(
      'invalid_transition',
      `Booking ${bookingId} is ${booking.status} and ${booking.paymentStatus}, expected ${status} and captured`,
    );
  });
}
