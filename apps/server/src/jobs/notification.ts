import type { BookingNotificationType } from '@eightcount/contracts/pushPayloads';

export type NewNotification = { userId: string } & (
  | { type: BookingNotificationType; bookingId: string }
  | { type: 'message_received' | 'message_unread'; conversationId: string; messageId: string }
  | { type: 'payout_account_replaced' }
);

/** `id` stays the same across the retries of the job. */
export type Notification = NewNotification & { id: string };
