import type { PayoutAccountInput } from '@eightcount/contracts/instructors';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { assertPassword } from '../auth/verifyPassword.ts';
import { enqueueNotification } from '../notifications/enqueueNotification.ts';
import { lockActiveUsers } from '../users/queries.ts';
import { findPayoutAccount, updatePublished } from './queries.ts';

export async function savePayoutAccount(
  dependencies: Dependencies,
  { actorId, password, ...account }: PayoutAccountInput & { actorId: string },
): Promise<void> {
  const { database, jobQueue } = dependencies;
  const isReplacement = (await findPayoutAccount(database, actorId)) !== undefined;
  if (isReplacement) await assertPassword(dependencies, actorId, password);

  await database.transaction().execute(async (transaction) => {
    await lockActiveUsers(transaction, [actorId]);
    // A concurrent request may have linked an account since the check above.
    if (!isReplacement && (await findPayoutAccount(transaction, actorId))) {
      throw new ApiError('wrong_password', 'password is required to replace a payout account');
    }

    await transaction
      .insertInto('payoutAccounts')
      .values({ ...account, userId: actorId })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet(account))
      .execute();
    await updatePublished(transaction, actorId);

    await jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: actorId });
    if (isReplacement) {
      await enqueueNotification(jobQueue, transaction, { userId: actorId, type: 'payout_account_replaced' });
    }
  });
}
