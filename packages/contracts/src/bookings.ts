import { MAX_DANCER_NOTE_LENGTH, MAX_INSTRUCTOR_NOTE_LENGTH } from '@eightcount/domain/bookingLimits';
import { BOOKING_STATUSES, PAYMENT_STATUSES, type BookingState } from '@eightcount/domain/bookingTransitions';
import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  currencySchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  roleSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';
import { publicUserSchema } from './users.ts';

const participantSchema = publicUserSchema.extend({ timeZone: z.string() });

export const rescheduleSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  proposedBy: idSchema,
  newStartUtc: instantSchema,
  status: z.enum(['pending', 'accepted', 'rejected']),
});
export type Reschedule = z.infer<typeof rescheduleSchema>;

export const bookingSchema = z.object({
  id: idSchema,
  classId: idSchema,
  classTitle: z.string(),
  styleId: idSchema,
  coverUrl: z.string().nullable(),
  /** Whether the class is still listed, so that it can be opened and requested. */
  isClassListed: z.boolean(),
  hasDeletedParty: z.boolean(),
  dancerId: idSchema,
  instructorId: idSchema,
  dancer: participantSchema,
  /** `instructor.timeZone` is the teaching zone, equal to `instructorTimeZone`. */
  instructor: participantSchema,
  startUtc: instantSchema,
  endUtc: instantSchema,
  durationMin: z.int(),
  instructorTimeZone: z.string(),
  priceMinor: z.int(),
  feeMinor: z.int(),
  currency: currencySchema,
  status: z.enum(BOOKING_STATUSES),
  requestedAt: instantSchema,
  expiresAt: instantSchema,
  paymentAuthId: idSchema,
  paymentStatus: z.enum(PAYMENT_STATUSES),
  paymentRenewalRequired: z.boolean(),
  videoSessionName: z.string().nullable(),
  rescheduleCount: z.int(),
  pendingReschedule: rescheduleSchema.nullable(),
  hasReview: z.boolean(),
  dancerNote: z.string().nullable(),
  instructorNote: z.string().nullable(),
});
export type Booking = z.infer<typeof bookingSchema>;

/** Converts a booking's JSON form to the form that the rules in `@eightcount/domain` read. */
export function toBookingState(booking: Booking): BookingState {
  return {
    ...booking,
    startUtc: new Date(booking.startUtc),
    endUtc: new Date(booking.endUtc),
    expiresAt: new Date(booking.expiresAt),
    hasPendingReschedule: booking.pendingReschedule !== null,
  };
}

export const bookingRequestSchema = z.object({
  classId: idSchema,
  startUtc: instantSchema,
  expectedPriceMinor: z.int(),
  expectedDurationMin: z.int(),
  idempotencyKey: idempotencyKeySchema,
  dancerNote: createTextSchema(MAX_DANCER_NOTE_LENGTH).optional(),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

const cancellationSchema = z.object({
  expectedRefundMinor: z.int().min(0),
  /** Tells a request, which is free to cancel, from a confirmed lesson whose refund is also 0. */
  expectedStatus: z.enum(BOOKING_STATUSES).optional(),
});
export type Cancellation = z.infer<typeof cancellationSchema>;

/** An empty `text` removes the note. */
export const instructorNoteSchema = z.object({ text: createTextSchema(MAX_INSTRUCTOR_NOTE_LENGTH) });

const bookingEventSchema = z.object({
  id: idSchema,
  type: z.enum([
    'request',
    'confirm',
    'decline',
    'expire',
    'cancel',
    'claimNoShow',
    'complete',
    'refund',
    'requirePaymentRenewal',
    'renewPayment',
    'proposeReschedule',
    'acceptReschedule',
    'rejectReschedule',
    'withdrawReschedule',
    'expireReschedule',
  ]),
  /** Null for an event that a job or the operator caused. */
  actorRole: roleSchema.nullable(),
  occurredAt: instantSchema,
  /** The proposed start, for the five reschedule events. */
  newStartUtc: instantSchema.nullable(),
});
export type BookingEvent = z.infer<typeof bookingEventSchema>;

const pendingCountsSchema = z.object({ dancer: z.int(), instructor: z.int() });
export type PendingCounts = z.infer<typeof pendingCountsSchema>;

const lessonSummarySchema = z.object({ lessonCount: z.int(), styleCount: z.int() });
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

export const BOOKING_VIEWS = ['upcoming', 'pending', 'past'] as const;

const bookingListQuerySchema = pageQuerySchema.extend({
  role: roleSchema,
  view: z.enum(BOOKING_VIEWS),
  classId: idSchema.optional(),
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;
export type BookingView = BookingListQuery['view'];

export const bookingRoutes = {
  listBookings: {
    method: 'GET',
    path: '/v1/bookings',
    summary: 'List the signed-in user’s bookings in one role',
    query: bookingListQuerySchema,
    response: createPageSchema(bookingSchema),
  },
  requestBooking: {
    method: 'POST',
    path: '/v1/bookings',
    summary: 'Request a slot and authorize its price',
    body: bookingRequestSchema,
    response: bookingSchema,
  },
  getBooking: {
    method: 'GET',
    path: '/v1/bookings/:id',
    summary: 'Get a booking',
    params: idParamsSchema,
    response: bookingSchema,
  },
  confirmBooking: {
    method: 'POST',
    path: '/v1/bookings/:id/confirm',
    summary: 'Confirm a request and capture its payment',
    params: idParamsSchema,
    response: bookingSchema,
  },
  declineBooking: {
    method: 'POST',
    path: '/v1/bookings/:id/decline',
    summary: 'Decline a request and void its authorization',
    params: idParamsSchema,
    response: bookingSchema,
  },
  cancelBooking: {
    method: 'POST',
    path: '/v1/bookings/:id/cancel',
    summary: 'Cancel a booking',
    params: idParamsSchema,
    body: cancellationSchema,
    response: bookingSchema,
  },
  renewPayment: {
    method: 'POST',
    path: '/v1/bookings/:id/renew-payment',
    summary: 'Replace the authorization of a request whose capture was declined',
    params: idParamsSchema,
    response: bookingSchema,
  },
  saveInstructorNote: {
    method: 'PUT',
    path: '/v1/bookings/:id/instructor-note',
    summary: 'Save the instructor’s note on a lesson that has started',
    params: idParamsSchema,
    body: instructorNoteSchema,
    response: bookingSchema,
  },
  listBookingEvents: {
    method: 'GET',
    path: '/v1/bookings/:id/events',
    summary: 'List the events of a booking, oldest first',
    params: idParamsSchema,
    response: createPageSchema(bookingEventSchema),
  },
  listConflictingBookings: {
    method: 'GET',
    path: '/v1/me/conflicting-bookings',
    summary: 'List the instructor’s upcoming bookings that lie outside their weekly rules or in a blackout',
    response: createPageSchema(bookingSchema),
  },
  getPendingCounts: {
    method: 'GET',
    path: '/v1/me/pending-counts',
    summary: 'Count the requests that await an answer, in each role',
    response: pendingCountsSchema,
  },
  getLessonSummary: {
    method: 'GET',
    path: '/v1/me/lesson-summary',
    summary: 'Count the completed lessons and their styles in one role',
    query: z.object({ role: roleSchema }),
    response: lessonSummarySchema,
  },
} satisfies RouteTable;
