import type { Database } from '../../db/database.ts';
import type { BookingQuery } from '../bookings/bookingResponses.ts';
import type { BookingRow } from '../bookings/queries.ts';
import { getUnpaidBalanceMinor } from '../payments/balances.ts';

export type OpenBooking = Pick<BookingRow, 'id' | 'dancerId' | 'instructorId' | 'status'>;

export function selectUserBookings(database: Database, userId: string): BookingQuery {
  return database
    .selectFrom('bookings')
    .where((eb) => eb.or({ 'bookings.dancerId': userId, 'bookings.instructorId': userId }));
}

/** Lists the user's requested and confirmed bookings, in either role. */
export function listOpenBookings(database: Database, userId: string): Promise<OpenBooking[]> {
  return selectUserBookings(database, userId)
    .select(['id', 'dancerId', 'instructorId', 'status'])
    .where('status', 'in', ['requested', 'confirmed'])
    .execute();
}

export async function deletePayoutAccountIfPaid(database: Database, userId: string): Promise<void> {
  if ((await getUnpaidBalanceMinor(database, userId)) > 0) return;
  await database.deleteFrom('payoutAccounts').where('userId', '=', userId).execute();
}
