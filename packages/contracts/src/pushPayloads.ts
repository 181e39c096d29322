import { z } from 'zod';
import type { NotificationCategory } from './notifications.ts';
import { idSchema, roleSchema } from './primitives.ts';

const BOOKING_NOTIFICATION_TYPES = [
  'booking_requested',
  'booking_confirmed',
  'booking_declined',
  'booking_expired',
  'booking_cancelled',
  'booking_refunded',
  'reschedule_proposed',
  'reschedule_accepted',
  'reschedule_rejected',
  'payment_renewal_required',
  'payment_renewed',
  'review_received',
  'request_expiring',
  'free_cancellation_ending',
] as const;
export type BookingNotificationType = (typeof BOOKING_NOTIFICATION_TYPES)[number];

/** The user that the notification is for, and their role in its subject. */
const recipientSchema = z.object({ userId: idSchema, role: roleSchema });

/** The `data` of a push or local reminder. FCM accepts string values only. */
export const pushPayloadSchema = z.discriminatedUnion('type', [
  recipientSchema.extend({
    // `lesson_starting` is a local reminder.
    type: z.enum([...BOOKING_NOTIFICATION_TYPES, 'lesson_starting']),
    bookingId: idSchema,
    /** The JSON of a `Lesson`, present when the device must update its reminders. */
    lesson: z.string().optional(),
  }),
  recipientSchema.extend({
    type: z.literal('message_received'),
    conversationId: idSchema,
    senderId: idSchema,
  }),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export function getNotificationCategory(type: PushPayload['type']): NotificationCategory {
  switch (type) {
    case 'message_received':
      return 'messages';
    case 'review_received':
      return 'reviews';
    case 'request_expiring':
    case 'free_cancellation_ending':
    case 'lesson_starting':
      return 'reminders';
    default:
      return 'bookings';
  }
}

/** Returns the id of the booking or conversation, by which a phone groups notifications. */
export function getSubjectId(payload: PushPayload): string {
  return payload.type === 'message_received' ? payload.conversationId : payload.bookingId;
}
