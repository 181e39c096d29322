import type { Booking } from '@eightcount/contracts/bookings';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Bookings, DB, Reschedules } from '../../db/schema.ts';
import { formatInstant } from '../../formatInstant.ts';
import { isClassListed } from '../classes/queries.ts';
import { getPhotoUrl } from '../users/photos.ts';
import { getDurationMin, type BookingQuery } from './queries.ts';

export interface BookingDetails extends Selectable<Bookings> {
  styleId: string;
  coverPhotoId: string | null;
  isClassListed: boolean;
  hasDeletedParty: boolean;
  dancerName: string;
  dancerPhotoId: string | null;
  dancerTimeZone: string;
  instructorName: string;
  instructorPhotoId: string | null;
  rescheduleId: string | null;
  proposedBy: string | null;
  newStartUtc: Date | null;
}

// The limit keeps PostgreSQL from hashing every pending proposal for one page of bookings.
const pendingReschedule = sql<Selectable<Reschedules>>`(
  select * from reschedules where bookings.status = 'confirmed' and booking_id = bookings.id and status = 'pending' limit 1
)`;

/** Adds to `query` the joins that the API's form of a booking needs. */
export function selectBookingDetails(
  query: BookingQuery,
): SelectQueryBuilder<DB, 'bookings', BookingDetails> {
  return query
    .innerJoin('classes', 'classes.id', 'bookings.classId')
    .leftJoin('instructors', 'instructors.userId', 'bookings.instructorId')
    .innerJoin('users as dancer', 'dancer.id', 'bookings.dancerId')
    .innerJoin('users as instructor', 'instructor.id', 'bookings.instructorId')
    .leftJoinLateral(pendingReschedule.as('reschedule'), (join) => join.onTrue())
    .selectAll('bookings')
    .select([
      'classes.styleId',
      'classes.coverPhotoId',
      sql<boolean>`${isClassListed} is true`.as('isClassListed'),
      sql<boolean>`coalesce(dancer.deleted_at, instructor.deleted_at) is not null`.as('hasDeletedParty'),
      'dancer.displayName as dancerName',
      'dancer.photoId as dancerPhotoId',
      'dancer.timeZone as dancerTimeZone',
      'instructor.displayName as instructorName',
      'instructor.photoId as instructorPhotoId',
      'reschedule.id as rescheduleId',
      'reschedule.proposedBy',
      'reschedule.newStartUtc',
    ]);
}

export function toBooking(row: BookingDetails): Booking {
  return {
    id: row.id,
    classId: row.classId,
    classTitle: row.classTitle,
    styleId: row.styleId,
    coverUrl: getPhotoUrl(row.coverPhotoId),
    isClassListed: row.isClassListed,
    hasDeletedParty: row.hasDeletedParty,
    dancerId: row.dancerId,
    instructorId: row.instructorId,
    dancer: {
      id: row.dancerId,
      displayName: row.dancerName,
      photoUrl: getPhotoUrl(row.dancerPhotoId),
      timeZone: row.dancerTimeZone,
    },
    instructor: {
      id: row.instructorId,
      displayName: row.instructorName,
      photoUrl: getPhotoUrl(row.instructorPhotoId),
      timeZone: row.instructorTimeZone,
    },
    startUtc: formatInstant(row.startUtc),
    endUtc: formatInstant(row.endUtc),
    durationMin: getDurationMin(row),
    instructorTimeZone: row.instructorTimeZone,
    priceMinor: row.priceMinor,
    feeMinor: row.feeMinor,
    currency: row.currency,
    status: row.status,
    requestedAt: formatInstant(row.requestedAt),
    expiresAt: formatInstant(row.expiresAt),
    paymentAuthId: row.paymentAuthId,
    paymentStatus: row.paymentStatus,
    paymentRenewalRequired: row.paymentRenewalRequired,
    videoSessionName: row.videoSessionName,
    rescheduleCount: row.rescheduleCount,
    pendingReschedule:
      row.rescheduleId && row.proposedBy && row.newStartUtc
        ? {
            id: row.rescheduleId,
            bookingId: row.id,
            proposedBy: row.proposedBy,
            newStartUtc: formatInstant(row.newStartUtc),
            status: 'pending',
          }
        : null,
    hasReview: row.hasReview,
    dancerNote: row.dancerNote,
    instructorNote: row.instructorNote,
  };
}

export async function loadBookings(query: BookingQuery): Promise<Booking[]> {
  const rows = await selectBookingDetails(query).execute();
  return rows.map(toBooking);
}
