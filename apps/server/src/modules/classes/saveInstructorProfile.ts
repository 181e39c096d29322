import type { InstructorInput, InstructorProfile } from '@eightcount/contracts/instructors';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { findInstructorProfile, getInstructorProfile, updatePublished } from '../instructors/queries.ts';
import { lockActiveUsers } from '../users/queries.ts';
import { assertStylesExist } from './styleQueries.ts';

export function saveInstructorProfile(
  { database, clock, jobQueue }: Dependencies,
  { actorId, ...input }: InstructorInput & { actorId: string },
): Promise<InstructorProfile> {
  const fields = { ...input, studioName: input.studioName || null };

  return database.transaction().execute(async (transaction) => {
    await lockActiveUsers(transaction, [actorId]);
    await assertStylesExist(transaction, fields.styleIds);
    const profile = await findInstructorProfile(transaction, actorId);
    if (profile?.isCurrencyLocked && profile.currency !== fields.currency) {
      throw new ApiError('currency_locked', `currency must remain ${profile.currency} once a class exists`);
    }

    await transaction
      .insertInto('instructors')
      .values({ ...fields, userId: actorId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(fields))
      .execute();
    await updatePublished(transaction, actorId);
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
    return getInstructorProfile(transaction, actorId);
  });
}
