import type { ClassCreation, DanceClass } from '@eightcount/contracts/classes';
import { MAX_CLASS_COUNT } from '@eightcount/domain/classLimits';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getInstructorProfile, setCurrencyLocked } from '../instructors/queries.ts';
import { assertPhotoOwner } from '../users/photos.ts';
import { lockActiveUsers } from '../users/queries.ts';
import { listOwnedClasses, toDanceClass } from './queries.ts';
import { assertStylesExist } from './styleQueries.ts';

export function createClass(
  { database, clock, jobQueue }: Dependencies,
  { actorId, ...fields }: ClassCreation & { actorId: string },
): Promise<DanceClass> {
  return database.transaction().execute(async (transaction) => {
    // The lock keeps the profile's currency from changing before the class exists.
    await lockActiveUsers(transaction, [actorId]);
    const { currency } = await getInstructorProfile(transaction, actorId);
    await assertStylesExist(transaction, [fields.styleId]);
    if (fields.coverPhotoId) await assertPhotoOwner(transaction, fields.coverPhotoId, actorId);

    const row = await transaction
      .insertInto('classes')
      .values({ ...fields, instructorId: actorId, currency, createdAt: clock.now() })
      .onConflict((conflict) =>
        conflict
          .columns(['instructorId', 'idempotencyKey'])
          .where('deletedAt', 'is', null)
          .doUpdateSet(fields),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    // Counted after the insert, which adds no row for a repeated idempotencyKey.
    if ((await listOwnedClasses(transaction, actorId)).length > MAX_CLASS_COUNT) {
      throw new ApiError('limit_reached', `An instructor has at most ${MAX_CLASS_COUNT} classes`);
    }

    await setCurrencyLocked(transaction, actorId);
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
    return toDanceClass(row);
  });
}
