export const BOOKING_STATUSES = [
  'requested',
  'confirmed',
  'declined',
  'expired',
  'cancelled',
  'completed',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** The statuses in which a booking occupies its slot. */
export const OPEN_BOOKING_STATUSES: readonly BookingStatus[] = ['requested', 'confirmed'];

export const PAYMENT_STATUSES = ['authorized', 'captured', 'voided', 'refunded'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** Every legal change of a booking's status. `refund`, the operator's, changes only the payment. */
export const BOOKING_TRANSITIONS = {
  confirm: { from: ['requested'], to: 'confirmed' },
  decline: { from: ['requested'], to: 'declined' },
  expire: { from: ['requested'], to: 'expired' },
  cancel: { from: ['requested', 'confirmed'], to: 'cancelled' },
  claimNoShow: { from: ['confirmed'], to: 'cancelled' },
  complete: { from: ['confirmed'], to: 'completed' },
  refund: { from: ['cancelled', 'completed'], to: null },
} as const satisfies Record<string, { from: BookingStatus[]; to: BookingStatus | null }>;

export type BookingTransition = keyof typeof BOOKING_TRANSITIONS;

/** The fields of a booking that its rules read. */
export interface BookingState {
  status: BookingStatus;
  paymentStatus: PaymentStatus;
  paymentRenewalRequired: boolean;
  priceMinor: number;
  startUtc: Date;
  endUtc: Date;
  expiresAt: Date;
  rescheduleCount: number;
  hasPendingReschedule: boolean;
  hasReview: boolean;
}

export function isTransitionLegal(status: BookingStatus, transition: BookingTransition): boolean {
  return BOOKING_TRANSITIONS[transition].from.some((fromStatus) => fromStatus === status);
}
