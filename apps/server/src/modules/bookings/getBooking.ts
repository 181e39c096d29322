import type { Booking } from '@eightcount/contracts/bookings';
import { throwNotFound } from '../../ApiError.ts';
import { batchLookups } from '../../db/batchCalls.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { BookingInput } from './access.ts';
import { selectBookingDetails, toBooking } from './bookingResponses.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';

const findBookingDetails = batchLookups((database, ids) =>
  selectBookingDetails(database.selectFrom('bookings').where(isAnyOf('bookings.id', ids))),
);

export async function getBooking(
  { database }: Dependencies,
  { actorId, bookingId }: BookingInput,
): Promise<Booking> {
  const row = await findBookingDetails(database, bookingId);
  if (row?.dancerId !== actorId && row?.instructorId !== actorId) throwNotFound('Booking', bookingId);
  return toBooking(row);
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
