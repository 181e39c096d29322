import { sql } from 'kysely';
import type { Transaction } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { NewNotification } from '../../jobs/notification.ts';
import { enqueueNotification } from '../notifications/enqueueNotification.ts';

export const BATCH_SIZE = 200;

/**
 * Enqueues the notifications of `claimBatch` until it returns fewer than `BATCH_SIZE`. `claimBatch` records what it
 * returns, so that it returns each notification once; a lock keeps two instances from claiming at the same time.
 */
export async function enqueueInBatches(
  { database, jobQueue }: Dependencies,
  claimBatch: (transaction: Transaction) => Promise<NewNotification[]>,
): Promise<void> {
  let claimedCount: number;
  do {
    claimedCount = await database.transaction().execute(async (transaction) => {
      await sql`select pg_advisory_xact_lock(hashtext('enqueueInBatches'))`.execute(transaction);
      const notifications = await claimBatch(transaction);
      for (const notification of notifications) {
        await enqueueNotification(jobQueue, transaction, notification);
      }
      return notifications.length;
    });
  } while (claimedCount === BATCH_SIZE);
}
