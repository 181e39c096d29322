import type { BookingState } from '@eightcount/domain/bookingTransitions';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { throwNotFound } from '../../ApiError.ts';
import type { Database, Transaction } from '../../db/database.ts';
import type { BookingEvents, Bookings } from '../../db/schema.ts';

export type BookingRow = Selectable<Bookings> & BookingState;

export async function getBookingRow(database: Database, bookingId: string): Promise<BookingRow> {
  const row = await database
    .selectFrom('bookings')
    .selectAll()
    .select((eb) =>
      eb
        .exists(
          eb
            .selectFrom('reschedules')
            .whereRef('bookingId', '=', 'bookings.id')
            .where('reschedules.status', '=', 'pending'),
        )
        .$castTo<boolean>()
        .as('hasPendingReschedule'),
    )
    .where('id', '=', bookingId)
    .executeTakeFirst();
  return row ?? throwNotFound('Booking', bookingId);
}

export async function lockBooking(transaction: Transaction, bookingId: string): Promise<BookingRow> {
  // Read in a second statement: one that waited for the lock would see the reschedules from before the wait.
  await transaction
    .selectFrom('bookings')
    .select('id')
    .where('id', '=', bookingId)
    .forNoKeyUpdate()
    .execute();
  return getBookingRow(transaction, bookingId);
}

export async function updateBooking(
  transaction: Transaction,
  bookingId: string,
  changes: Updateable<Bookings>,
): Promise<void> {
  await transaction.updateTable('bookings').set(changes).where('id', '=', bookingId).execute();
}

export async function insertBookingEvent(
  transaction: Transaction,
  event: Insertable<BookingEvents>,
): Promise<void> {
  await transaction.insertInto('bookingEvents').values(event).execute();
}

export async function findBookingIdByKey(
  database: Database,
  dancerId: string,
  idempotencyKey: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('bookings')
    .select('id')
    .where('dancerId', '=', dancerId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  return row?.id;
}
