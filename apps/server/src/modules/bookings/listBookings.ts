import type { Booking, BookingListQuery, BookingView } from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { sql, type Expression } from 'kysely';
import { batchQuery, type SqlTypes } from '../../db/batchQuery.ts';
import {
  PAGE_POSITION_SQL_TYPES,
  pageByInstant,
  parsePagePosition,
  type PagePosition,
} from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Placeholders, PrecompiledQuery } from '../../db/precompileQuery.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectBookingDetails, toBooking, type BookingDetails } from './bookingResponses.ts';
import { isEndAfter } from './queries.ts';

interface BookingFilter extends PagePosition {
  dancerId?: string;
  instructorId?: string;
  classId?: string;
  now: Date;
}

const FILTER_SQL_TYPES: SqlTypes<BookingFilter> = {
  dancerId: 'text',
  instructorId: 'text',
  classId: 'text',
  now: 'timestamptz',
  ...PAGE_POSITION_SQL_TYPES,
};

const ORDER_BY_VIEW = {
  pending: { column: 'expiresAt', direction: 'asc' },
  upcoming: { column: 'startUtc', direction: 'asc' },
  past: { column: 'startUtc', direction: 'desc' },
} as const;

function getViewCondition(view: BookingView, now: Expression<Date>): Expression<boolean> {
  const isPending = sql<boolean>`bookings.status = 'requested'`;
  const isUpcoming = sql<boolean>`(bookings.status = 'confirmed' and ${isEndAfter(now)})`;
  return {
    pending: isPending,
    upcoming: isUpcoming,
    past: sql<boolean>`not (${isPending} or ${isUpcoming})`,
  }[view];
}

function precompileViewQuery(view: BookingView): PrecompiledQuery<BookingFilter, BookingDetails> {
  const { column, direction } = ORDER_BY_VIEW[view];
  return batchQuery(
    FILTER_SQL_TYPES,
    (database, { dancerId, instructorId, classId, now, ...position }: Placeholders<BookingFilter>) => {
      const query = database
        .selectFrom('bookings')
        .where((eb) => eb.and({ dancerId, instructorId, classId }))
        .where(getViewCondition(view, now));
      // In a subquery, so that only the rows of the page are joined.
      const page = pageByInstant(query, [column, 'id'], direction, position).selectAll().as('bookings');
      return selectBookingDetails(database.selectFrom(page))
        .orderBy(`bookings.${column}`, direction)
        .orderBy('bookings.id', direction);
    },
  );
}

const QUERY_BY_VIEW = {
  pending: precompileViewQuery('pending'),
  upcoming: precompileViewQuery('upcoming'),
  past: precompileViewQuery('past'),
};

export async function listBookings(
  { database, clock }: Dependencies,
  { actorId, role, view, classId, cursor }: BookingListQuery & { actorId: string },
): Promise<Page<Booking>> {
  const filter = { [`${role}Id`]: actorId, classId, now: clock.now(), ...parsePagePosition(cursor) };
  const rows = await QUERY_BY_VIEW[view](database, filter);
  return createPage(rows.map(toBooking), (booking) => [booking[ORDER_BY_VIEW[view].column], booking.id]);
}
