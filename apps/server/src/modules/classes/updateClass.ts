import type { ClassInput, DanceClass } from '@eightcount/contracts/classes';
import type { Dependencies } from '../../dependencies.ts';
import { assertPhotoOwner } from '../users/photos.ts';
import { lockActiveUsers } from '../users/queries.ts';
import { getOwnedClass } from './queries.ts';
import { assertStylesExist } from './styleQueries.ts';

interface UpdateClassInput extends Partial<ClassInput> {
  actorId: string;
  classId: string;
}

export function updateClass(
  { database, jobQueue }: Dependencies,
  { actorId, classId, ...changes }: UpdateClassInput,
): Promise<DanceClass> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUsers(transaction, [actorId]);
    const danceClass = await getOwnedClass(transaction, classId, actorId);
    if (Object.keys(changes).length === 0) return danceClass;
    if (changes.styleId) await assertStylesExist(transaction, [changes.styleId]);
    if (changes.coverPhotoId) await assertPhotoOwner(transaction, changes.coverPhotoId, actorId);

    await transaction.updateTable('classes').set(changes).where('id', '=', classId).execute();
    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
    return getOwnedClass(transaction, classId, actorId);
  });
}
