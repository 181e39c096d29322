import { BOOKING_STATUSES, PAYMENT_STATUSES, type BookingState } from '@eightcount/domain/bookingTransitions';
import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  currencySchema,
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
  idempotencyKey: createTextSchema(200).min(1),
  dancerNote: createTextSchema(500).optional(),
});
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

const bookingListQuerySchema = pageQuerySchema.extend({
  role: roleSchema,
  view: z.enum(['upcoming', 'pending', 'past']),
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
    body: z.object({ expectedRefundMinor: z.int().min(0) }),
    response: bookingSchema,
  },
} satisfies RouteTable;
