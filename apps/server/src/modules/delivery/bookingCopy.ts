import type { Booking } from '@eightcount/contracts/bookings';
import type { BookingNotificationType } from '@eightcount/contracts/pushPayloads';
import { getFreeCancellationEndsAt, JOIN_LEAD_TIME_MS } from '@eightcount/domain/bookingDeadlines';
import { MINUTE_MS } from '@eightcount/domain/durations';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import { getOtherRole, type Role } from '@eightcount/domain/roles';
import { formatDateTime, formatDeadline, type TimeFormat } from '@eightcount/domain/timeLabels';
import type { Selectable } from 'kysely';
import type { BookingEvents } from '../../db/schema.ts';

/** A booking notification as one party reads it. */
export interface BookingContext {
  type: BookingNotificationType;
  booking: Booking;
  /** The start that the notification is about: the booking's, or the proposed one. */
  startUtc: Date;
  cancellation: Selectable<BookingEvents> | undefined;
  role: Role;
  timeFormat: TimeFormat;
}

export interface BookingCopy {
  /** The title of the push, and the heading of the e-mail. */
  title: string;
  /** What follows from the event. */
  detail: string;
  buttonLabel?: string;
}

interface Labels {
  name: string;
  price: string;
  earnings: string;
}

function getCancellationTitle({ booking, cancellation, role }: BookingContext, { name }: Labels): string {
  const subject = booking.paymentStatus === 'voided' ? 'request' : 'lesson';
  if (cancellation?.type === 'claimNoShow') {
    return role === 'instructor' ? `You missed your lesson with ${name}` : `${name} missed your lesson`;
  }
  if (!cancellation?.actorRole) return `Your ${subject} with ${name} was cancelled`;
  return cancellation.actorRole === role
    ? `You cancelled your ${subject} with ${name}`
    : `${name} cancelled the ${subject}`;
}

function getCancellationDetail({ booking, role }: BookingContext, { name, price, earnings }: Labels): string {
  switch (booking.paymentStatus) {
    case 'refunded':
      return role === 'dancer'
        ? `Your ${price} is refunded in full.`
        : `${name} gets a full refund of ${price}.`;
    case 'captured':
      return role === 'dancer'
        ? 'Free cancellation had ended, so there is no refund.'
        : `Free cancellation had ended, so you keep your ${earnings}.`;
    default:
      return role === 'dancer' ? `Your ${price} hold is released.` : 'There is nothing to confirm any more.';
  }
}

export function getBookingCopy(context: BookingContext): BookingCopy {
  const { type, booking, role, timeFormat } = context;
  const labels: Labels = {
    name: getFirstName(booking[getOtherRole(role)].displayName),
    price: formatMoney(booking.priceMinor, booking.currency),
    earnings: formatMoney(booking.priceMinor - booking.feeMinor, booking.currency),
  };
  const { name, price, earnings } = labels;
  const expiry = formatDeadline(new Date(booking.expiresAt), timeFormat);
  const bookedStart = new Date(booking.startUtc);
  const voidDetail = `Your ${price} hold is released, and you paid nothing.`;
  const joinHint = `Join in the app from ${JOIN_LEAD_TIME_MS / MINUTE_MS} minutes before the start.`;

  switch (type) {
    case 'booking_requested':
      return {
        title: `${name} requested a lesson`,
        detail: `Confirm by ${expiry} to earn ${earnings}.`,
        buttonLabel: 'Answer the request',
      };
    case 'request_expiring':
      return {
        title: `${name} is still waiting for you`,
        detail: `The request expires on ${expiry}. Confirm it to earn ${earnings}.`,
        buttonLabel: 'Answer the request',
      };
    case 'booking_confirmed':
      return role === 'dancer'
        ? { title: `${name} confirmed your lesson`, detail: `You paid ${price}. ${joinHint}` }
        : { title: `You confirmed your lesson with ${name}`, detail: `You earn ${earnings}. ${joinHint}` };
    case 'booking_declined':
      return {
        title: `${name} declined your request`,
        detail: voidDetail,
        buttonLabel: 'Pick another time',
      };
    case 'booking_expired':
      return role === 'dancer'
        ? { title: `Your request to ${name} expired`, detail: voidDetail, buttonLabel: 'Request again' }
        : { title: `${name}’s request expired`, detail: `It wasn’t confirmed by ${expiry}.` };
    case 'booking_cancelled':
      return { title: getCancellationTitle(context, labels), detail: getCancellationDetail(context, labels) };
    case 'booking_refunded':
      return {
        title: `Your lesson with ${name} was refunded`,
        detail:
          role === 'dancer'
            ? `Your ${price} is refunded in full.`
            : `${name} gets a full refund, so ${earnings} is deducted from your earnings.`,
      };
    case 'free_cancellation_ending':
      return {
        title: 'Free cancellation ends soon',
        detail: `Plans changed? Cancel for a full refund until ${formatDeadline(getFreeCancellationEndsAt(bookedStart), timeFormat)}.`,
      };
    case 'reschedule_proposed':
      return {
        title: `${name} proposed a new time`,
        detail: `Your lesson stays on ${formatDateTime(bookedStart, timeFormat)} unless you accept.`,
        buttonLabel: 'Respond',
      };
    case 'reschedule_accepted':
      return { title: `Your lesson with ${name} has moved`, detail: 'You both agreed on the new time.' };
    case 'reschedule_rejected':
      return {
        title: `Your lesson with ${name} keeps its time`,
        detail: 'The proposed time wasn’t agreed, so nothing changes.',
      };
    case 'payment_renewal_required':
      return {
        title: 'Your payment didn’t go through',
        detail: `${name} is ready to confirm. Renew your ${price} hold by ${expiry} to keep this time.`,
        buttonLabel: 'Renew payment',
      };
    case 'payment_renewed':
      return {
        title: `${name} renewed the payment`,
        detail: `Confirm again by ${expiry} to earn ${earnings}.`,
        buttonLabel: 'Answer the request',
      };
    case 'review_received':
      return {
        title: `${name} reviewed your lesson`,
        detail: 'You can post one public reply.',
        buttonLabel: 'Read the review',
      };
  }
}
