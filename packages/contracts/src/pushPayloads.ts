import { z } from 'zod';
import { idSchema, roleSchema } from './primitives.ts';

const BOOKING_NOTIFICATION_TYPES = [
  'booking_requested',
  'booking_confirmed',
  'booking_declined',
  'booking_expired',
  'booking_cancelled',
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
    // `lesson_changed` is a background push, and `lesson_starting` a local reminder.
    type: z.enum([...BOOKING_NOTIFICATION_TYPES, 'lesson_changed', 'lesson_starting']),
    bookingId: idSchema,
    /** The JSON of a `Lesson`, present when the device must update its reminders. */
    lesson: z.string().optional(),
  }),
  recipientSchema.extend({ type: z.literal('message_received'), conversationId: idSchema }),
]);
export type PushPayload = z.infer<typeof pushPayloadSchema>;
