import type { PushPayload } from '@eightcount/contracts/pushPayloads';
import { getFirstName } from '@eightcount/domain/names';
import { formatDateTime } from '@eightcount/domain/timeLabels';
import { throwNotFound } from '../../ApiError.ts';
import { batchLookups } from '../../db/batchCalls.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { MessageNotification } from '../../jobs/notification.ts';
import { truncateText } from '../../truncateText.ts';
import { createDeliveries, type Delivery } from './deliveries.ts';
import type { Recipient } from './recipient.ts';

/** More than an expanded notification shows. */
const MAX_EXCERPT_BYTES = 1000;

const findMessage = batchLookups((database, ids) =>
  database
    .selectFrom('messages')
    .innerJoin('conversations', 'conversations.id', 'messages.conversationId')
    .innerJoin('users as sender', 'sender.id', 'messages.senderId')
    .select(['messages.id', 'text', 'sentAt', 'senderId', 'sender.displayName', 'dancerId'])
    .where(isAnyOf('messages.id', ids)),
);

export async function createMessageDeliveries(
  { database, settings }: Dependencies,
  recipient: Recipient,
  { type, conversationId, messageId }: MessageNotification,
): Promise<Delivery[]> {
  const message = await findMessage(database, messageId);
  const { text, sentAt, senderId, displayName, dancerId } = message ?? throwNotFound('Message', messageId);
  // The text is empty once the sender's account is deleted.
  if (text === '') return [];

  const firstName = getFirstName(displayName);
  const senderName = displayName || firstName;
  const role = dancerId === recipient.id ? 'dancer' : 'instructor';
  const data: PushPayload = {
    type: 'message_received',
    conversationId,
    senderId,
    userId: recipient.id,
    role,
  };
  if (type === 'message_received') {
    return createDeliveries(recipient, {
      data,
      alert: { title: senderName, body: truncateText(text, MAX_EXCERPT_BYTES) },
    });
  }

  return createDeliveries(recipient, {
    data,
    mail: {
      subject: `${senderName} sent you a message`,
      heading: `${firstName} sent you a message`,
      blocks: [
        { type: 'quote', label: `${senderName} · ${formatDateTime(sentAt, recipient.timeFormat)}`, text },
        {
          type: 'button',
          label: 'Reply in the app',
          url: `${settings.publicUrl}/conversations/${conversationId}`,
        },
      ],
    },
  });
}
