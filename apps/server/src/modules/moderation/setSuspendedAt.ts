import { throwNotFound } from '../../ApiError.ts';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { updatePublished } from '../instructors/queries.ts';

/** Also unlists the user's classes or, if `suspendedAt` is null, lists them again. */
export async function setSuspendedAt(
  { jobQueue }: Dependencies,
  transaction: Transaction,
  userId: string,
  suspendedAt: Date | null,
): Promise<void> {
  const user = await transaction
    .updateTable('users')
    .set({ suspendedAt })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!user) throwNotFound('User', userId);
  await updatePublished(transaction, userId);
  await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: userId });
}
