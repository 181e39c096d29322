import type { InstructorProfile, ScheduleSettings } from '@eightcount/contracts/instructors';
import type { Dependencies } from '../../dependencies.ts';
import { lockActiveUsers } from '../users/queries.ts';
import { getInstructorProfile } from './queries.ts';

export function updateScheduleSettings(
  { database, jobQueue }: Dependencies,
  { actorId, ...changes }: ScheduleSettings & { actorId: string },
): Promise<InstructorProfile> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUsers(transaction, [actorId]);
    const profile = { ...(await getInstructorProfile(transaction, actorId)), ...changes };

    await transaction
      .updateTable('instructors')
      .set({ timeZone: profile.timeZone, bufferMin: profile.bufferMin })
      .where('userId', '=', actorId)
      .execute();
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
    return profile;
  });
}
