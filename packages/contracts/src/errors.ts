import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  validation_failed: 400,
  invalid_image: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  invalid_code: 401,
  payment_failed: 402,
  forbidden: 403,
  blocked: 403,
  wrong_password: 403,
  account_suspended: 403,
  not_found: 404,
  slot_taken: 409,
  slot_unavailable: 409,
  schedule_conflict: 409,
  terms_changed: 409,
  request_limit_reached: 409,
  invalid_transition: 409,
  reschedule_limit_reached: 409,
  reschedule_window_closed: 409,
  join_window_closed: 409,
  review_exists: 409,
  reply_exists: 409,
  upcoming_bookings_exist: 409,
  instructor_profile_required: 409,
  currency_locked: 409,
  limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
  }),
});
