import { OPEN_BOOKING_STATUSES } from '@eightcount/domain/bookingTransitions';
import type { Database } from '../../db/database.ts';
import { selectUserBookings, type BookingRow } from '../bookings/queries.ts';
import { getUnpaidBalanceMinor } from '../payments/balances.ts';

export type OpenBooking = Pick<BookingRow, 'id' | 'dancerId' | 'instructorId' | 'status'>;

/** Lists the user's requested and confirmed bookings, in either role. */
export function listOpenBookings(database: Database, userId: string): Promise<OpenBooking[]> {
  return selectUserBookings(database, userId)
    .select(['id', 'dancerId', 'instructorId', 'status'])
    .where('status', 'in', OPEN_BOOKING_STATUSES)
    .execute();
}

export async function deletePayoutAccountIfPaid(database: Database, userId: string): Promise<void> {
  if ((await getUnpaidBalanceMinor(database, userId)) > 0) return;
  await database.deleteFrom('payoutAccounts').where('userId', '=', userId).execute();
}
