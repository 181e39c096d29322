import { DELETED_USER_NAME } from '@eightcount/domain/names';
import type { Transaction } from '../../db/database.ts';
import { getUser } from '../users/queries.ts';

/** Removes everything that identifies the user. The row stays, because bookings and threads reference it. */
export async function eraseIdentity(transaction: Transaction, userId: string, now: Date): Promise<void> {
  const { email } = await getUser(transaction, userId);
  await transaction.deleteFrom('challenges').where('email', '=', email).execute();
  await transaction.deleteFrom('passwordAttempts').where('email', '=', email).execute();
  await transaction.deleteFrom('credentials').where('userId', '=', userId).execute();
  await transaction
    .updateTable('users')
    .set({ email: null, displayName: DELETED_USER_NAME, roles: [], timeZone: 'UTC', deletedAt: now })
    .where('id', '=', userId)
    .execute();
}
