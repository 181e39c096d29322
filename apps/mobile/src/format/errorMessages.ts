import { RequestError, type RequestErrorCode } from '@eightcount/contracts/requestError';
import {
  MAX_PENDING_REQUEST_COUNT,
  MAX_PENDING_REQUEST_COUNT_PER_INSTRUCTOR,
} from '@eightcount/domain/bookingLimits';

export const ERROR_MESSAGES: Record<RequestErrorCode, string> = {
  network_error: 'Can’t reach Eightcount. Check your connection and try again.',
  validation_failed: 'Something you entered isn’t valid. Check it and try again.',
  invalid_image: 'That photo can’t be used. Choose a JPEG, PNG or WebP picture.',
  unauthenticated: 'You’ve been signed out. Sign in again to continue.',
  invalid_credentials: 'That e-mail and password don’t match. Try again, or sign in with a code.',
  invalid_code: 'That code is wrong or has expired. Check it, or send a new one.',
  payment_failed: 'Payment could not be completed, try again',
  forbidden: 'You can’t do that from this account.',
  blocked: 'You can’t message or book this person.',
  wrong_password: 'That isn’t your password. Try again.',
  account_suspended: 'This account is suspended. Contact support to restore it.',
  not_found: 'This is no longer available.',
  slot_taken: 'Slot just taken. Pick another time.',
  slot_unavailable: 'That time is no longer offered. Pick another one.',
  schedule_conflict: 'Another lesson is already booked at that time. Pick a different one.',
  terms_changed: 'The details have just changed. Check them and try again.',
  request_limit_reached: `You can have ${MAX_PENDING_REQUEST_COUNT_PER_INSTRUCTOR} open requests with one instructor and ${MAX_PENDING_REQUEST_COUNT} in all. Wait for an answer, or cancel one.`,
  invalid_transition: 'This booking has changed, so that’s no longer possible.',
  reschedule_limit_reached: 'This lesson has been moved twice, which is the limit.',
  reschedule_window_closed: 'Less than 24 hours to go: too late to reschedule.',
  join_window_closed: 'The room is open from 10 minutes before the lesson until it ends.',
  review_exists: 'You’ve already reviewed this lesson.',
  reply_exists: 'You’ve already replied to this review.',
  upcoming_bookings_exist: 'Finish or cancel your upcoming lessons first.',
  instructor_profile_required: 'Set up your instructor profile first.',
  currency_locked: 'Your currency can’t change once you have a class.',
  limit_reached: 'You’ve reached the limit. Remove one to add another.',
  payload_too_large: 'That’s too large to send. Try something smaller.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  service_unavailable: 'Eightcount isn’t available right now. Try again in a moment.',
};

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[error instanceof RequestError ? error.code : 'internal_error'];
}
