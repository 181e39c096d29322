import {
  getCompletesAt,
  getJoinOpensAt,
  getRescheduleDeadline,
  isRequestOverdue,
} from './bookingDeadlines.ts';
import { MAX_RESCHEDULE_COUNT } from './bookingLimits.ts';
import { isTransitionLegal, type BookingState } from './bookingTransitions.ts';
import type { Role } from './roles.ts';

export type BookingAction =
  'confirm' | 'decline' | 'renewPayment' | 'cancel' | 'reschedule' | 'join' | 'review' | 'writeNote';

export type DisabledReason =
  | 'wrong_role'
  | 'wrong_status'
  | 'request_expired'
  | 'payment_renewal_required'
  | 'lesson_started'
  | 'lesson_not_started'
  | 'reschedule_limit_reached'
  | 'reschedule_window_closed'
  | 'reschedule_pending'
  | 'join_window_not_open'
  | 'join_window_closed'
  | 'review_exists';

export type ActionState = 'enabled' | DisabledReason;

function getRequestState(booking: BookingState, now: Date): ActionState {
  if (booking.status !== 'requested') return 'wrong_status';
  return isRequestOverdue(booking, now) ? 'request_expired' : 'enabled';
}

function getDeclineState(booking: BookingState, role: Role, now: Date): ActionState {
  return role === 'instructor' ? getRequestState(booking, now) : 'wrong_role';
}

function getConfirmState(booking: BookingState, role: Role, now: Date): ActionState {
  const state = getDeclineState(booking, role, now);
  return state === 'enabled' && booking.paymentRenewalRequired ? 'payment_renewal_required' : state;
}

function getRenewPaymentState(booking: BookingState, role: Role, now: Date): ActionState {
  if (role !== 'dancer') return 'wrong_role';
  return booking.paymentRenewalRequired ? getRequestState(booking, now) : 'wrong_status';
}

function getCancelState(booking: BookingState, role: Role, now: Date): ActionState {
  if (!isTransitionLegal(booking.status, 'cancel')) return 'wrong_status';
  if (role === 'dancer') return now < booking.startUtc ? 'enabled' : 'lesson_started';
  if (booking.status === 'requested') return 'wrong_role';
  return now < getCompletesAt(booking.endUtc) ? 'enabled' : 'wrong_status';
}

function getRescheduleState(booking: BookingState, now: Date): ActionState {
  if (booking.status !== 'confirmed') return 'wrong_status';
  if (booking.rescheduleCount >= MAX_RESCHEDULE_COUNT) return 'reschedule_limit_reached';
  if (now > getRescheduleDeadline(booking.startUtc)) return 'reschedule_window_closed';
  return booking.hasPendingReschedule ? 'reschedule_pending' : 'enabled';
}

function getJoinState(booking: BookingState, now: Date): ActionState {
  if (booking.status !== 'confirmed') return 'wrong_status';
  if (now < getJoinOpensAt(booking.startUtc)) return 'join_window_not_open';
  return now < booking.endUtc ? 'enabled' : 'join_window_closed';
}

function getReviewState(booking: BookingState, role: Role): ActionState {
  if (role !== 'dancer') return 'wrong_role';
  if (booking.status !== 'completed') return 'wrong_status';
  return booking.hasReview ? 'review_exists' : 'enabled';
}

function getWriteNoteState(booking: BookingState, role: Role, now: Date): ActionState {
  if (role !== 'instructor') return 'wrong_role';
  if (booking.status !== 'confirmed' && booking.status !== 'completed') return 'wrong_status';
  return now < booking.startUtc ? 'lesson_not_started' : 'enabled';
}

/** Returns, for each action, `enabled` or the reason why the party in `role` cannot take it at `now`. */
export function getBookingActions(
  booking: BookingState,
  role: Role,
  now: Date,
): Record<BookingAction, ActionState> {
  return {
    confirm: getConfirmState(booking, role, now),
    decline: getDeclineState(booking, role, now),
    renewPayment: getRenewPaymentState(booking, role, now),
    cancel: getCancelState(booking, role, now),
    reschedule: getRescheduleState(booking, now),
    join: getJoinState(booking, now),
    review: getReviewState(booking, role),
    writeNote: getWriteNoteState(booking, role, now),
  };
}
