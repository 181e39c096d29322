import type { InstructorInput, InstructorProfile } from '@eightcount/contracts/instructors';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getInstructorProfile, updatePublished } from '../instructors/queries.ts';
import { lockUsers } from '../users/queries.ts';
import { assertStylesExist } from './styleQueries.ts';

export function saveInstructorProfile(
  { database, clock, jobQueue }: Dependencies,
  { actorId, ...input }: InstructorInput & { actorId: string },
): Promise<InstructorProfile> {
  const fields = { ...input, styleIds: [...new Set(input.styleIds)], studioName: input.studioName || null };

  return database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [actorId]);
    await assertStylesExist(transaction, fields.styleIds);
    // A deleted class counts too: its bookings may have earnings in its currency.
    const existingClass = await transaction
      .selectFrom('classes')
      .select('currency')
      .where('instructorId', '=', actorId)
      .limit(1)
      .executeTakeFirst();
    if (existingClass && existingClass.currency !== fields.currency) {
      throw new ApiError(
        'currency_locked',
        `currency must remain ${existingClass.currency} once a class exists`,
      );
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
