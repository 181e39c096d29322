import type { NotificationChannel } from '@eightcount/contracts/notifications';
import type { Dependencies } from '../../dependencies.ts';
import type { Notification } from '../../jobs/notification.ts';
import { createBookingDeliveries } from './bookingDeliveries.ts';
import { createMailDelivery, type Delivery } from './deliveries.ts';
import { createMessageDeliveries } from './messageDeliveries.ts';
import { createPayoutAccountMail } from './payoutAccountMail.ts';
import { findRecipient, type Recipient } from './recipient.ts';
import { sendDeliveries } from './sendDeliveries.ts';

async function listDeliveries(
  dependencies: Dependencies,
  recipient: Recipient,
  notification: Notification,
): Promise<Delivery[]> {
  switch (notification.type) {
    case 'payout_account_replaced':
      return [createMailDelivery(recipient, createPayoutAccountMail(dependencies.settings))];
    case 'message_received':
    case 'message_unread':
      return createMessageDeliveries(dependencies, recipient, notification);
    default:
      return createBookingDeliveries(dependencies, recipient, notification);
  }
}

export async function deliverNotification(
  dependencies: Dependencies,
  notification: Notification,
  channel: NotificationChannel,
): Promise<void> {
  const recipient = await findRecipient(dependencies.database, notification.userId);
  if (!recipient) return;
  const deliveries = await listDeliveries(dependencies, recipient, notification);
  await sendDeliveries(
    dependencies,
    notification.id,
    deliveries.filter((delivery) => delivery.channel === channel),
  );
}
