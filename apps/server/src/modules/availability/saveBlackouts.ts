import type { BlackoutRange } from '@eightcount/domain/blackouts';
import { MAX_UPCOMING_BLACKOUT_COUNT } from '@eightcount/domain/classLimits';
import { addDays } from '@eightcount/domain/localDates';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getInstructorProfile } from '../instructors/queries.ts';
import { lockActiveUsers } from '../users/queries.ts';
import { listBlackoutsFrom } from './queries.ts';

export function saveBlackouts(
  { database, clock, jobQueue }: Dependencies,
  { actorId, date, dayCount, startLocal, endLocal }: BlackoutRange & { actorId: string },
): Promise<void> {
  const rows = Array.from({ length: dayCount }, (_, dayIndex) => ({
    instructorId: actorId,
    date: addDays(date, dayIndex),
    startLocal,
    endLocal,
  }));

  return database.transaction().execute(async (transaction) => {
    await lockActiveUsers(transaction, [actorId]);
    const { timeZone } = await getInstructorProfile(transaction, actorId);

    await transaction
      .insertInto('blackouts')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // Counted after the insert, which skips the rows that already exist.
    const blackouts = await listBlackoutsFrom(
      transaction,
      actorId,
      toLocalDateTime(clock.now(), timeZone).date,
    );
    if (blackouts.length > MAX_UPCOMING_BLACKOUT_COUNT) {
      throw new ApiError(
        'limit_reached',
        `An instructor has at most ${MAX_UPCOMING_BLACKOUT_COUNT} upcoming blackouts`,
      );
    }
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
  });
}
