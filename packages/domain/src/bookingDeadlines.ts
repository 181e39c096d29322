import type { BookingState } from './bookingTransitions.ts';
import { addMs, HOUR_MS, MINUTE_MS } from './durations.ts';
import { MIN_BOOKING_NOTICE_MS } from './slots.ts';

const REQUEST_LIFETIME_MS = 72 * HOUR_MS;
export const EXPIRY_INTERVAL_MS = 15 * MINUTE_MS;
const MIN_CONFIRMATION_NOTICE_MS = 2 * HOUR_MS;
export const FREE_CANCELLATION_NOTICE_MS = 24 * HOUR_MS;
const RESCHEDULE_NOTICE_MS = 24 * HOUR_MS;
export const JOIN_LEAD_TIME_MS = 10 * MINUTE_MS;
export const COMPLETION_DELAY_MS = HOUR_MS;

export function getExpiresAt(requestedAt: Date, startUtc: Date): Date {
  return new Date(
    Math.min(requestedAt.getTime() + REQUEST_LIFETIME_MS, startUtc.getTime() - MIN_CONFIRMATION_NOTICE_MS),
  );
}

/** Returns whether a request has reached `expiresAt`, but does not have the status `expired` yet. */
export function isRequestOverdue({ status, expiresAt }: BookingState, now: Date): boolean {
  return status === 'requested' && now >= expiresAt;
}

/** Returns the first instant at which a dancer's cancellation is no longer refunded. */
export function getFreeCancellationEndsAt(startUtc: Date): Date {
  return addMs(startUtc, -FREE_CANCELLATION_NOTICE_MS);
}

/** Returns the last instant at which a booking can be rescheduled. */
export function getRescheduleDeadline(startUtc: Date): Date {
  return addMs(startUtc, -RESCHEDULE_NOTICE_MS);
}

/** Returns the last instant at which a proposal to reschedule from `startUtc` to `newStartUtc` can be accepted. */
export function getProposalDeadline(startUtc: Date, newStartUtc: Date): Date {
  return new Date(
    Math.min(getRescheduleDeadline(startUtc).getTime(), newStartUtc.getTime() - MIN_BOOKING_NOTICE_MS),
  );
}

export function getJoinOpensAt(startUtc: Date): Date {
  return addMs(startUtc, -JOIN_LEAD_TIME_MS);
}

export function getCompletesAt(endUtc: Date): Date {
  return addMs(endUtc, COMPLETION_DELAY_MS);
}
