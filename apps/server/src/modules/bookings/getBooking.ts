import type { Booking } from '@eightcount/contracts/bookings';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BookingInput } from './access.ts';
import { loadBookings } from './bookingResponses.ts';

export async function getBooking(
  { database }: Dependencies,
  { actorId, bookingId }: BookingInput,
): Promise<Booking> {
  const [booking] = await loadBookings(
    database
      .selectFrom('bookings')
      .where('bookings.id', '=', bookingId)
      .where((eb) => eb.or({ 'bookings.dancerId': actorId, 'bookings.instructorId': actorId })),
  );
  return booking ?? throwNotFound('Booking', bookingId);
}
