import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../db/database.ts';
import type { JobQueue } from '../../jobs/jobQueue.ts';
import type { NewNotification } from '../../jobs/notification.ts';

const PUSH_ONLY_TYPES: NewNotification['type'][] = ['message_received'];
const MAIL_ONLY_TYPES: NewNotification['type'][] = ['message_unread', 'payout_account_replaced'];

/**
 * Notifies `notification.userId` if `transaction` commits.
 * Each channel has its own queue, so that a stalled SMTP server delays no push, and a stalled FCM no e-mail.
 */
export async function enqueueNotification(
  jobQueue: JobQueue,
  transaction: Transaction,
  notification: NewNotification,
): Promise<void> {
  const payload = { ...notification, id: randomUUID() };
  if (!MAIL_ONLY_TYPES.includes(payload.type)) await jobQueue.enqueue(transaction, 'deliverPushes', payload);
  if (!PUSH_ONLY_TYPES.includes(payload.type)) await jobQueue.enqueue(transaction, 'deliverMails', payload);
}
