import type { BookingState } from '@eightcount/domain/bookingTransitions';
import { MINUTE_MS } from '@eightcount/domain/durations';
import { sql, type Expression, type Selectable, type SelectQueryBuilder, type Updateable } from 'kysely';
import { throwNotFound } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { precompileQuery, type Placeholders } from '../../db/precompileQuery.ts';
import type { Bookings, DB } from '../../db/schema.ts';

export type BookingRow = Selectable<Bookings> & BookingState;
export type BookingQuery = SelectQueryBuilder<DB, 'bookings', object>;

export function getDurationMin({ startUtc, endUtc }: Pick<BookingRow, 'startUtc' | 'endUtc'>): number {
  return (endUtc.getTime() - startUtc.getTime()) / MINUTE_MS;
}

/** Whether a booking ends after `instant`. */
export function isEndAfter(instant: Date | Expression<Date>): Expression<boolean> {
  // No lesson lasts a day. The bound on start_utc lets the index scan skip the user's history.
  return sql`(bookings.end_utc > ${instant} and bookings.start_utc > ${instant}::timestamptz - interval '24 hours')`;
}

/** Selects the user's bookings in both roles. */
export function selectUserBookings(database: Database, userId: Expression<string> | string): BookingQuery {
  return database
    .selectFrom('bookings')
    .where((eb) => eb.or({ 'bookings.dancerId': userId, 'bookings.instructorId': userId }));
}

const queryBookingRow = precompileQuery((database, { bookingId }: Placeholders<{ bookingId: string }>) =>
  database
    .selectFrom('bookings')
    .selectAll()
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('reschedules')
            .whereRef('bookingId', '=', 'bookings.id')
            .where('reschedules.status', '=', sql.lit('pending')),
        )
        .$castTo<boolean>()
        .as('hasPendingReschedule'),
    )
    .where('id', '=', bookingId),
);

const queryBookingLock = precompileQuery((database, { bookingId }: Placeholders<{ bookingId: string }>) =>
  database.selectFrom('bookings').select('id').where('id', '=', bookingId).forNoKeyUpdate(),
);

export async function getBookingRow(database: Database, bookingId: string): Promise<BookingRow> {
  const [row] = await queryBookingRow(database, { bookingId });
  return row ?? throwNotFound('Booking', bookingId);
}

export async function lockBooking(transaction: Transaction, bookingId: string): Promise<BookingRow> {
  // Read in a second statement: one that waited for the lock would see the reschedules from before the wait.
  await queryBookingLock(transaction, { bookingId });
  return getBookingRow(transaction, bookingId);
}

export async function updateBooking(
  transaction: Transaction,
  bookingId: string,
  changes: Updateable<Bookings>,
): Promise<void> {
  await transaction.updateTable('bookings').set(changes).where('id', '=', bookingId).execute();
}
