import type { Booking } from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { hasAvailabilityConflict } from '@eightcount/domain/bookingConflicts';
import { addMs } from '@eightcount/domain/durations';
import { BOOKING_HORIZON_MS } from '@eightcount/domain/slots';
import { createSinglePage } from '../../db/pagination.ts';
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
  const bookings = await loadBookings(
    database
      .selectFrom('bookings')
      .where('bookings.instructorId', '=', actorId)
      .where('bookings.status', 'in', ['requested', 'confirmed'])
      .where(isEndAfter(now))
      .orderBy('bookings.startUtc'),
  );

  const classIds = bookings.map((booking) => booking.classId);
  const schedules = await listClassSchedules(database, classIds, {
    from: now,
    to: addMs(now, BOOKING_HORIZON_MS),
  });

  return createSinglePage(
    bookings.filter(({ classId, startUtc, endUtc }) => {
      const lesson = { startMs: Date.parse(startUtc), endMs: Date.parse(endUtc) };
      return schedules.some(
        (schedule) => schedule.id === classId && hasAvailabilityConflict(schedule, lesson),
      );
    }),
  );
}
