import { addMs, DAY_MS, MINUTE_MS } from '@eightcount/domain/durations';
import { getUtcOffsetMin } from '@eightcount/domain/timeZones';
import type { Transaction } from '../../db/database.ts';

export const REFRESH_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

export const MAX_ENTRY_AGE_MS = DAY_MS;

/** Returns when entries that are computed `now` become due: after a day, or when the zone's UTC offset changes. */
function getRefreshDueAt(timeZone: string, now: Date): Date {
  const offsetMin = getUtcOffsetMin(now.getTime(), timeZone);
  let ageMs = 0;
  while (ageMs < MAX_ENTRY_AGE_MS && getUtcOffsetMin(now.getTime() + ageMs, timeZone) === offsetMin) {
    ageMs += REFRESH_CHECK_INTERVAL_MS;
  }
  return addMs(now, ageMs);
}

/** Schedules the next refresh of a published instructor, and cancels that of any other user. */
export async function scheduleRefresh(
  transaction: Transaction,
  instructorId: string,
  now: Date,
): Promise<void> {
  await transaction.deleteFrom('catalogRefreshes').where('instructorId', '=', instructorId).execute();
  const instructor = await transaction
    .selectFrom('instructors')
    .select('timeZone')
    .where('userId', '=', instructorId)
    .where('published', '=', true)
    .executeTakeFirst();
  if (!instructor) return;

  const dueAt = getRefreshDueAt(instructor.timeZone, now);
  await transaction.insertInto('catalogRefreshes').values({ instructorId, dueAt }).execute();
}
