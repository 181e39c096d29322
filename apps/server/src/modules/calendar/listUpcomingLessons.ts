import type { Lesson } from '@eightcount/contracts/calendar';
import { MAX_REMINDED_LESSON_COUNT } from '@eightcount/domain/reminders';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies.ts';
import { loadLessons, selectCalendarBookings } from './lessons.ts';

export async function listUpcomingLessons(
  { database, clock }: Dependencies,
  { actorId }: { actorId: string },
): Promise<{ items: Lesson[] }> {
  const query = selectCalendarBookings(database, actorId, clock.now())
    .where('bookings.status', '=', sql.lit('confirmed'))
    .limit(sql.lit(MAX_REMINDED_LESSON_COUNT));
  return { items: await loadLessons(query, actorId) };
}
