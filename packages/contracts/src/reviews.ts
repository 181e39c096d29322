import { MAX_REVIEW_LENGTH, MAX_STARS } from '@eightcount/domain/bookingLimits';
import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';
import { publicUserSchema } from './users.ts';

const reviewSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  classId: idSchema,
  classTitle: z.string(),
  dancerId: idSchema,
  instructorId: idSchema,
  dancer: publicUserSchema,
  instructor: publicUserSchema,
  stars: z.int(),
  text: z.string().nullable(),
  /** The instructor's public reply. */
  reply: z.string().nullable(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewInputSchema = z.object({
  stars: z.int('Choose a rating').min(1, 'Choose a rating').max(MAX_STARS),
  text: createTextSchema(MAX_REVIEW_LENGTH).optional(),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const replyInputSchema = z.object({
  text: createTextSchema(MAX_REVIEW_LENGTH).min(1, 'Write your reply'),
});

export const reviewRoutes = {
  createReview: {
    method: 'POST',
    path: '/v1/bookings/:id/review',
    summary: 'Review a completed booking',
    params: idParamsSchema,
    body: reviewInputSchema,
    response: reviewSchema,
  },
  getBookingReview: {
    method: 'GET',
    path: '/v1/bookings/:id/review',
    summary: 'Get the review of a booking; null if it has none or the operator hid it',
    params: idParamsSchema,
    response: z.object({ review: reviewSchema.nullable() }),
  },
  listInstructorReviews: {
    method: 'GET',
    path: '/v1/instructors/:id/reviews',
    summary: 'List the reviews of an instructor, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  listClassReviews: {
    method: 'GET',
    path: '/v1/classes/:id/reviews',
    summary: 'List the reviews of a class, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(reviewSchema),
  },
  replyToReview: {
    method: 'POST',
    path: '/v1/reviews/:id/reply',
    summary: 'Publish the instructor’s one reply to a review',
    params: idParamsSchema,
    body: replyInputSchema,
    response: reviewSchema,
  },
} satisfies RouteTable;
