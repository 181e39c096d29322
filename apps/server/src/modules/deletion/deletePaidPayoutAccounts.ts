import type { Dependencies } from '../../dependencies.ts';
import { deletePayoutAccountIfPaid } from './queries.ts';

/** Deletes the payout accounts of deleted users whose balance has since been paid or refunded. */
export async function deletePaidPayoutAccounts({ database }: Dependencies): Promise<void> {
  const accounts = await database
    .selectFrom('payoutAccounts')
    .innerJoin('users', 'users.id', 'payoutAccounts.userId')
    .select('userId')
    .where('deletedAt', 'is not', null)
    .execute();
  for (const { userId } of accounts) await deletePayoutAccountIfPaid(database, userId);
}
