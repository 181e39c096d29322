import { getBookingActions } from '@eightcount/domain/bookingActions';
import { getFreeCancellationEndsAt, getRescheduleDeadline } from '@eightcount/domain/bookingDeadlines';
import { MAX_RESCHEDULE_COUNT } from '@eightcount/domain/bookingLimits';
import type { BookingState } from '@eightcount/domain/bookingTransitions';
import { getRefundMinor } from '@eightcount/domain/refunds';
import type { Role } from '@eightcount/domain/roles';
import { formatDeadline, type TimeFormat } from '@eightcount/domain/timeLabels';
import { formatCount } from '../../format/counts';
import { ERROR_MESSAGES } from '../../format/errorMessages';

function formatRefundHint(booking: BookingState, role: Role, now: Date, timeFormat: TimeFormat): string {
  if (role === 'instructor') return 'If you cancel, the dancer gets a full refund.';
  if (getRefundMinor(booking, role, now) === 0) return 'Cancelling gives no refund.';
  const deadline = formatDeadline(getFreeCancellationEndsAt(booking.startUtc), timeFormat);
  return `Cancel for a full refund until ${deadline} your time.`;
}

/** Returns the text under Reschedule and Cancel: their terms, or the reason why one is disabled. */
export function formatChangeHint(
  booking: BookingState,
  role: Role,
  now: Date,
  timeFormat: TimeFormat,
): string {
  if (booking.status === 'requested') return 'Cancelling a request is free: we release the hold.';

  const { cancel, reschedule } = getBookingActions(booking, role, now);
  const refundHint = formatRefundHint(booking, role, now, timeFormat);
  if (cancel === 'lesson_started') return 'The lesson has started, so it can’t be moved or cancelled.';
  if (now >= booking.startUtc) return `It’s too late to move this lesson. ${refundHint}`;
  if (reschedule === 'reschedule_pending')
    return `A new time is already waiting for an answer. ${refundHint}`;
  if (reschedule === 'reschedule_limit_reached' || reschedule === 'reschedule_window_closed')
    return `${ERROR_MESSAGES[reschedule]} ${refundHint}`;

  const offer = `Move it (${formatCount(MAX_RESCHEDULE_COUNT - booking.rescheduleCount, 'change')} left)`;
  const deadline = `until ${formatDeadline(getRescheduleDeadline(booking.startUtc), timeFormat)} your time.`;
  const isFreeToCancel = role === 'dancer' && getRefundMinor(booking, role, now) > 0;
  return isFreeToCancel
    ? `${offer} or cancel for a full refund ${deadline}`
    : `${offer} ${deadline} ${refundHint}`;
}
