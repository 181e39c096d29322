import type { Database } from '../../db/database.ts';
import type { BookingQuery } from '../bookings/queries.ts';

/** Selects the bookings between two users, whichever of them is the instructor. */
export function selectBookingsBetween(database: Database, userIds: [string, string]): BookingQuery {
  return database
    .selectFrom('bookings')
    .where('bookings.dancerId', 'in', userIds)
    .where('bookings.instructorId', 'in', userIds);
}
