import type { Transaction } from '../../db/database.ts';
import type { JobQueue } from '../../jobs/jobQueue.ts';
import type { Notification } from '../../jobs/notification.ts';

/** Notifies `notification.userId` if `transaction` commits. */
export function enqueueNotification(
  jobQueue: JobQueue,
  transaction: Transaction,
  notification: Notification,
): Promise<void> {
  return jobQueue.enqueue(transaction, 'deliverNotification', notification);
}
