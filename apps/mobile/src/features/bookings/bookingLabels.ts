import type { Booking } from '@eightcount/contracts/bookings';
import { formatMoney } from '@eightcount/domain/money';
import type { Participants } from '../../data/participants';
import { formatCountdown } from '../../format/countdowns';

/** `$48.00 held`, `$48.00 paid`, `$48.00 refunded`, `Hold released` or `No refund` */
export function formatPaymentLine({ status, paymentStatus, priceMinor, currency }: Booking): string {
  const price = formatMoney(priceMinor, currency);
  return {
    authorized: `${price} held`,
    captured: status === 'cancelled' ? 'No refund' : `${price} paid`,
    voided: 'Hold released',
    refunded: `${price} refunded`,
  }[paymentStatus];
}

export function formatTimeToConfirm(
  booking: Booking,
  { role, otherFirstName }: Participants,
  now: Date,
): string {
  const expiresAt = new Date(booking.expiresAt);
  if (now >= expiresAt) return 'Not confirmed in time';
  const countdown = formatCountdown(expiresAt, now);
  return role === 'dancer' ? `${otherFirstName} has ${countdown} to confirm` : `${countdown} left`;
}

export function formatProposalTitle(proposerName: string): string {
  return `${proposerName} proposed a new time`;
}

export function formatRenewalTitle({ role, otherFirstName }: Participants): string {
  return `${role === 'dancer' ? 'Your' : `${otherFirstName}’s`} payment didn’t go through`;
}
