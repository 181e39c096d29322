import {
  BOOKING_VIEWS,
  type Booking,
  type BookingListQuery,
  type BookingView,
} from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { ROLES, type Role } from '@eightcount/domain/roles';
import { sql, type Expression, type Selectable } from 'kysely';
import { batchQuery, type SqlTypes } from '../../db/batchQuery.ts';
import type { Database } from '../../db/database.ts';
import {
  PAGE_POSITION_SQL_TYPES,
  pageByInstant,
  parsePagePosition,
  type PagePosition,
} from '../../db/pageByInstant.ts';
import { createPage } from '../../db/pagination.ts';
import type { Placeholders } from '../../db/precompileQuery.ts';
import type { Bookings } from '../../db/schema.ts';
import type { Dependencies } from '../../dependencies.ts';
import { selectBookingDetails, toBooking } from './bookingResponses.ts';
import { isEndAfter } from './queries.ts';

interface BookingFilter extends PagePosition {
  actorId: string;
  role: Role;
  view: BookingView;
  classId?: string;
  now: Date;
}

const FILTER_SQL_TYPES: SqlTypes<BookingFilter> = {
  actorId: 'text',
  role: 'text',
  view: 'text',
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

/** Selects the page of one role and view, or nothing if `filter` asks for another. */
function selectPage(
  database: Database,
  filter: Placeholders<BookingFilter>,
  role: Role,
  view: BookingView,
): Expression<unknown> {
  const { column, direction } = ORDER_BY_VIEW[view];
  const query = database
    .selectFrom('bookings')
    .selectAll()
    .where(filter.role, '=', sql.lit(role))
    .where(filter.view, '=', sql.lit(view))
    .where(`${role}Id`, '=', filter.actorId)
    .where((eb) => eb.and({ classId: filter.classId }))
    .where(getViewCondition(view, filter.now));
  const page = pageByInstant(query, [column, 'id'], direction, filter);
  return sql`select *, row_number() over () from ${page} as page`;
}

// One query for all roles and views, so that any concurrent requests can share a batch.
const queryBookings = batchQuery(FILTER_SQL_TYPES, (database, filter: Placeholders<BookingFilter>) => {
  const pages = ROLES.flatMap((role) =>
    BOOKING_VIEWS.map((view) => selectPage(database, filter, role, view)),
  );
  const page = sql<Selectable<Bookings>>`(${sql.join(pages, sql` union all `)})`.as('bookings');
  return selectBookingDetails(database.selectFrom(page)).orderBy(sql`row_number`);
});

export async function listBookings(
  { database, clock }: Dependencies,
  { actorId, role, view, classId, cursor }: BookingListQuery & { actorId: string },
): Promise<Page<Booking>> {
  const filter = { actorId, role, view, classId, now: clock.now(), ...parsePagePosition(cursor) };
  const rows = await queryBookings(database, filter);
  return createPage(rows.map(toBooking), (booking) => [booking[ORDER_BY_VIEW[view].column], booking.id]);
}
