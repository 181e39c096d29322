import type { Booking, BookingListQuery, BookingView } from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { sql, type Expression } from 'kysely';
import { pageByInstant } from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadBookings } from './bookingResponses.ts';
import { isEndAfter } from './queries.ts';

const ORDER_BY_VIEW = {
  pending: { column: 'expiresAt', direction: 'asc' },
  upcoming: { column: 'startUtc', direction: 'asc' },
  past: { column: 'startUtc', direction: 'desc' },
} as const;

function getViewCondition(view: BookingView, now: Date): Expression<boolean> {
  const isPending = sql<boolean>`bookings.status = 'requested'`;
  const isUpcoming = sql<boolean>`(bookings.status = 'confirmed' and ${isEndAfter(now)})`;
  return {
    pending: isPending,
    upcoming: isUpcoming,
    past: sql<boolean>`not (${isPending} or ${isUpcoming})`,
  }[view];
}

export async function listBookings(
  { database, clock }: Dependencies,
  { actorId, role, view, classId, cursor }: BookingListQuery & { actorId: string },
): Promise<Page<Booking>> {
  const { column, direction } = ORDER_BY_VIEW[view];
  let query = database
    .selectFrom('bookings')
    .where(`bookings.${role}Id`, '=', actorId)
    .where(getViewCondition(view, clock.now()));
  if (classId) query = query.where('bookings.classId', '=', classId);

  const bookings = await loadBookings(
    pageByInstant(query, [`bookings.${column}`, 'bookings.id'], direction, cursor),
  );
  return createPage(bookings, (booking) => [booking[column], booking.id]);
}
