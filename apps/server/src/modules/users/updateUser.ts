import type { User, UserUpdate } from '@eightcount/contracts/users';
import type { Dependencies } from '../../dependencies.ts';
import { assertPhotoOwner } from './photos.ts';
import { getUser, lockActiveUsers } from './queries.ts';

export function updateUser(
  { database, jobQueue }: Dependencies,
  { actorId, ...changes }: UserUpdate & { actorId: string },
): Promise<User> {
  return database.transaction().execute(async (transaction) => {
    await lockActiveUsers(transaction, [actorId]);
    if (changes.photoId) await assertPhotoOwner(transaction, changes.photoId, actorId);

    if (Object.keys(changes).length > 0) {
      await transaction.updateTable('users').set(changes).where('id', '=', actorId).execute();
    }
    if (changes.displayName) await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
    return getUser(transaction, actorId);
  });
}
