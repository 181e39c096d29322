import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/database.ts';
import type { JobQueue } from '../../jobs/jobQueue.ts';
import type { NewNotification } from '../../jobs/notification.ts';

/** Notifies `notification.userId` if `transaction` commits. */
export function enqueueNotification(
  jobQueue: JobQueue,
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  return jobQueue.enqueue(transaction, 'deliverNotification', { ...notification, id: randomUUID() });
}
