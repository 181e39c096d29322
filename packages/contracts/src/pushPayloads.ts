export const BOOKING_NOTIFICATION_TYPES = [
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
] as const;
export type BookingNotificationType = (typeof BOOKING_NOTIFICATION_TYPES)[number];
