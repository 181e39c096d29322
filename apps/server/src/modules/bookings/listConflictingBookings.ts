import type { Booking } from '@eightcount/contracts/bookings';
import type { Page } from '@eightcount/contracts/primitives';
import { hasAvailabilityConflict } from '@eightcount/domain/bookingConflicts';
import { addMs } from '@eightcount/domain/durations';
import { BOOKING_HORIZON_MS, type Schedule } from '@eightcount/domain/slots';
import { createSinglePage } from '../../db/pagination.ts';
import type { Dependencies } from '../../dependencies.ts';
import { loadBookings } from './bookingResponses.ts';
import { getClassSchedule } from './classSchedule.ts';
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

  const scope = { from: now, to: addMs(now, BOOKING_HORIZON_MS) };
  const schedulesByClassId = new Map<string, Schedule>();
  for (const classId of new Set(bookings.map((booking) => booking.classId))) {
    schedulesByClassId.set(classId, await getClassSchedule(database, classId, scope));
  }

  return createSinglePage(
    bookings.filter(({ classId, startUtc, endUtc }) => {
      const schedule = schedulesByClassId.get(classId);
      const lesson = { startMs: Date.parse(startUtc), endMs: Date.parse(endUtc) };
      return schedule && hasAvailabilityConflict(schedule, lesson);
    }),
  );
}
