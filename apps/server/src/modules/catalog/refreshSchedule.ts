import { addMs, DAY_MS, MINUTE_MS } from '@eightcount/domain/durations';
import { getUtcOffsetMin } from '@eightcount/domain/timeZones';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';

export const REFRESH_CHECK_INTERVAL_MS = 5 * MINUTE_MS;

const MAX_ENTRY_AGE_MS = DAY_MS;
const MAX_REFRESH_COUNT_PER_CHECK = 2000;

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

export function enqueueDueRefreshes({ database, clock, jobQueue }: Dependencies): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const dueInstructorIds = transaction
      .selectFrom('catalogRefreshes')
      .select('instructorId')
      .where('dueAt', '<=', clock.now())
      .orderBy('dueAt')
      .limit(MAX_REFRESH_COUNT_PER_CHECK)
      .forUpdate()
      .skipLocked();
    // The new due time applies only if the job fails for good.
    const payloads = await transaction
      .updateTable('catalogRefreshes')
      .set({ dueAt: addMs(clock.now(), MAX_ENTRY_AGE_MS) })
      .where('instructorId', 'in', dueInstructorIds)
      .returning('instructorId')
      .execute();
    for (const payload of payloads) await jobQueue.enqueue(transaction, 'refreshCatalog', payload);
  });
}
