import type { Database } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getUnpaidBalanceMinor } from '../payments/balances.ts';

export async function deletePayoutAccountIfPaid(database: Database, userId: string): Promise<void> {
  if ((await getUnpaidBalanceMinor(database, userId)) > 0) return;
  await database.deleteFrom('payoutAccounts').where('userId', '=', userId).execute();
}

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
