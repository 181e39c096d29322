import { z } from 'zod';
import { bookingSchema, rescheduleSchema } from './bookings.ts';
import { idParamsSchema, instantSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const rescheduleRoutes = {
  proposeReschedule: {
    method: 'POST',
    path: '/v1/bookings/:id/reschedules',
    summary: 'Propose a new start for a confirmed booking',
    params: idParamsSchema,
    body: z.object({ newStartUtc: instantSchema }),
    response: rescheduleSchema,
  },
  acceptReschedule: {
    method: 'POST',
    path: '/v1/reschedules/:id/accept',
    summary: 'Accept the other party’s proposal',
    params: idParamsSchema,
    response: bookingSchema,
  },
  rejectReschedule: {
    method: 'POST',
    path: '/v1/reschedules/:id/reject',
    summary: 'Reject the other party’s proposal, or withdraw one’s own',
    params: idParamsSchema,
    response: bookingSchema,
  },
} satisfies RouteTable;
