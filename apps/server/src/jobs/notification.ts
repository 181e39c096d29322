import type { BookingNotificationType } from '@eightcount/contracts/pushPayloads';

export interface BookingNotification {
  type: BookingNotificationType;
  bookingId: string;
}

/** `message_received` is sent as a push, and `message_unread` as an e-mail. */
export interface MessageNotification {
  type: 'message_received' | 'message_unread';
  conversationId: string;
  messageId: string;
}

export type NewNotification = { userId: string } & (
  BookingNotification | MessageNotification | { type: 'payout_account_replaced' }
);

/** `id` stays the same across the retries of the job. */
export type Notification = NewNotification & { id: string };
