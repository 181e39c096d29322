import type { DeletionPreview } from '@eightcount/contracts/account';
import { PAGE_SIZE } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadBookings } from '../bookings/bookingResponses.ts';
import { selectUserBookings } from '../bookings/queries.ts';
import { findInstructorProfile } from '../instructors/queries.ts';
import { getUnpaidBalanceMinor } from '../payments/balances.ts';
import { listOpenBookings } from './queries.ts';

export async function getDeletionPreview(
  { database }: Dependencies,
  { actorId }: { actorId: string },
): Promise<DeletionPreview> {
  const confirmedQuery = selectUserBookings(database, actorId)
    .where('bookings.status', '=', 'confirmed')
    .orderBy('bookings.startUtc')
    .limit(PAGE_SIZE);
  const [confirmedBookings, openBookings, amountMinor, profile] = await Promise.all([
    loadBookings(confirmedQuery),
    listOpenBookings(database, actorId),
    getUnpaidBalanceMinor(database, actorId),
    findInstructorProfile(database, actorId),
  ]);
  return {
    confirmedBookings,
    pendingRequestCount: openBookings.filter((booking) => booking.status === 'requested').length,
    unpaidBalance: profile && amountMinor > 0 ? { amountMinor, currency: profile.currency } : null,
  };
}
