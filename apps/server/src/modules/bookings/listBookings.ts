import type { Booking, BookingListQuery, BookingView } from '@eightcount/contracts/bookings';
import { idSchema, instantSchema, type Page } from '@eightcount/contracts/primitives';
import { sql, type Expression } from 'kysely';
import { z } from 'zod';
import { createPage, PAGE_SIZE, parseCursor } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadBookings } from './bookingResponses.ts';

const ORDER_BY_VIEW = {
  pending: { column: 'expiresAt', direction: 'asc' },
  upcoming: { column: 'startUtc', direction: 'asc' },
  past: { column: 'startUtc', direction: 'desc' },
} as const;

const sortKeySchema = z.tuple([instantSchema, idSchema]);

function getViewCondition(view: BookingView, now: Date): Expression<boolean> {
  const isPending = sql<boolean>`bookings.status = 'requested'`;
  const isUpcoming = sql<boolean>`(bookings.status = 'confirmed' and bookings.end_utc > ${now})`;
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
    .where(getViewCondition(view, clock.now()))
    .orderBy(`bookings.${column}`, direction)
    .orderBy('bookings.id', direction)
    .limit(PAGE_SIZE + 1);
  if (classId) query = query.where('bookings.classId', '=', classId);
  if (cursor) {
    const [instant, id] = parseCursor(cursor, sortKeySchema);
    query = query.where((eb) =>
      eb(
        eb.refTuple(`bookings.${column}`, 'bookings.id'),
        direction === 'asc' ? '>' : '<',
        eb.tuple(new Date(instant), id),
      ),
    );
  }
  return createPage(await loadBookings(query), (booking) => [booking[column], booking.id]);
}
