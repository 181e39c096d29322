import type { BookingNotificationType } from '@eightcount/contracts/pushPayloads';

export type Notification = { userId: string } & (
  | { type: BookingNotificationType; bookingId: string }
  | { type: 'message_received'; conversationId: string; messageId: string }
  | { type: 'payout_account_replaced' }
);
