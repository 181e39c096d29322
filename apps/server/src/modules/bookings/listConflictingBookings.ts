import type { Booking } from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { hasAvailabilityConflict } from '@eightcount/domain/bookingConflicts';
import { OPEN_BOOKING_STATUSES } from '@eightcount/domain/bookingTransitions';
import { addMs } from '@eightcount/domain/durations';
import { BOOKING_HORIZON_MS } from '@eightcount/domain/slots';
import { createSinglePage } from '../../db/pagination.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadBookings } from './bookingResponses.ts';
import { listClassSchedules } from './classSchedule.ts';
import { isEndAfter } from './queries.ts';

/** The booking horizon bounds the length of this list. */
export async function listConflictingBookings(
  { database, clock }: Dependencies,
  { actorId }: { actorId: string },
): Promise<Page<Booking>> {
  const now = clock.now();
  const lessons = await database
    .selectFrom('bookings')
    .select(['id', 'classId', 'startUtc', 'endUtc'])
    .where('instructorId', '=', actorId)
    .where('status', 'in', OPEN_BOOKING_STATUSES)
    .where(isEndAfter(now))
    .execute();
  const classIds = [...new Set(lessons.map((lesson) => lesson.classId))];
  const schedules = await listClassSchedules(database, classIds, {
    from: now,
    to: addMs(now, BOOKING_HORIZON_MS),
  });

  const conflictingIds = lessons
    .filter(({ classId, startUtc, endUtc }) => {
      const range = { startMs: startUtc.getTime(), endMs: endUtc.getTime() };
      return schedules.some(
        (schedule) => schedule.id === classId && hasAvailabilityConflict(schedule, range),
      );
    })
    .map((lesson) => lesson.id);
  if (conflictingIds.length === 0) return createSinglePage([]);

  const query = database.selectFrom('bookings').where(isAnyOf('bookings.id', conflictingIds));
  return createSinglePage(await loadBookings(query.orderBy('bookings.startUtc')));
}
