import type { Lesson } from '@eightcount/contracts/calendar';
import { getOtherRole } from '@eightcount/domain/roles';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { batchLookups } from '../../db/batchCalls.ts';
import type { Database } from '../../db/database.ts';
import type { BookingEventType, Bookings, DB } from '../../db/schema.ts';
import { hideValue, isAnyOf } from '../../db/stablePlans.ts';
import { selectUserBookings, type BookingQuery } from '../bookings/queries.ts';

export interface CalendarLesson extends Lesson {
  endUtc: string;
  dancerNote: string | null;
}

interface LessonRow extends Pick<
  Selectable<Bookings>,
  'id' | 'classTitle' | 'dancerId' | 'dancerNote' | 'startUtc' | 'endUtc' | 'status'
> {
  dancerName: string;
  instructorName: string;
  sequence: number;
}

/** The events that increment a lesson's sequence. */
const REVISION_EVENT_TYPES: BookingEventType[] = ['acceptReschedule', 'cancel', 'claimNoShow'];

/** Selects the user's bookings in both roles that start after `startsAfter`, earliest first. */
export function selectCalendarBookings(database: Database, userId: string, startsAfter: Date): BookingQuery {
  // Given a busy instructor's id, PostgreSQL would scan all bookings in start order.
  return selectUserBookings(database, hideValue(userId, 'text'))
    .where('bookings.startUtc', '>', hideValue(startsAfter, 'timestamptz'))
    .orderBy('bookings.startUtc');
}

/** Selects the bookings of `query` that are or were confirmed. */
function selectLessons(query: BookingQuery): SelectQueryBuilder<DB, 'bookings', LessonRow> {
  return (
    query
      // Confirmation sets the video session name, and nothing clears it.
      .where('bookings.videoSessionName', 'is not', null)
      .innerJoin('users as dancer', 'dancer.id', 'bookings.dancerId')
      .innerJoin('users as instructor', 'instructor.id', 'bookings.instructorId')
      .select((eb) => [
        'bookings.id',
        'bookings.classTitle',
        'bookings.dancerId',
        'bookings.dancerNote',
        'bookings.startUtc',
        'bookings.endUtc',
        'bookings.status',
        'dancer.displayName as dancerName',
        'instructor.displayName as instructorName',
        eb
          .selectFrom('bookingEvents')
          .select(eb.fn.countAll<number>().as('count'))
          .whereRef('bookingEvents.bookingId', '=', 'bookings.id')
          .where('bookingEvents.type', 'in', REVISION_EVENT_TYPES)
          .$asScalar()
          .$notNull()
          .as('sequence'),
      ])
  );
}

/** Returns the lesson as its party `userId` sees it. */
function toLesson(row: LessonRow, userId: string): CalendarLesson {
  const role = row.dancerId === userId ? 'dancer' : 'instructor';
  return {
    bookingId: row.id,
    role,
    classTitle: row.classTitle,
    otherPartyName: row[`${getOtherRole(role)}Name`],
    startUtc: row.startUtc.toISOString(),
    endUtc: row.endUtc.toISOString(),
    isCancelled: row.status === 'cancelled',
    sequence: row.sequence,
    dancerNote: row.dancerNote,
  };
}

export async function loadLessons(query: BookingQuery, userId: string): Promise<CalendarLesson[]> {
  const rows = await selectLessons(query).execute();
  return rows.map((row) => toLesson(row, userId));
}

const findLessonRow = batchLookups((database, ids) =>
  selectLessons(database.selectFrom('bookings').where(isAnyOf('bookings.id', ids))),
);

export async function findLesson(
  database: Database,
  bookingId: string,
  userId: string,
): Promise<CalendarLesson | undefined> {
  const row = await findLessonRow(database, bookingId);
  return row && toLesson(row, userId);
}
