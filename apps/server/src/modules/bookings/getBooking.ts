import type { Booking } from '@eightcount/contracts/bookings';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BookingInput } from './access.ts';
import { loadBookings } from './bookingResponses.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';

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

/** Ends a use case that has committed a change: tells both parties' open screens, and returns the booking. */
export async function publishAndGetBooking(
  dependencies: Dependencies,
  input: BookingInput,
): Promise<Booking> {
  const booking = await getBooking(dependencies, input);
  await publishBookingChanged(dependencies.pubSub, booking);
  return booking;
}
