import type { Booking } from '@eightcount/contracts/bookings';
import { throwNotFound } from '../../ApiError.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BookingInput } from './access.ts';
import { selectBookingDetails, toBooking } from './bookingResponses.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';
import { selectUserBookings } from './queries.ts';

const queryBooking = precompileQuery((database, { actorId, bookingId }: Placeholders<BookingInput>) =>
  selectBookingDetails(selectUserBookings(database, actorId).where('bookings.id', '=', bookingId)),
);

export async function getBooking(
  { database }: Dependencies,
  { actorId, bookingId }: BookingInput,
): Promise<Booking> {
  const [row] = await queryBooking(database, { actorId, bookingId });
  return toBooking(row ?? throwNotFound('Booking', bookingId));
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
