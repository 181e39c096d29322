import { z } from 'zod';
import { createPageSchema, currencySchema, idSchema, instantSchema, pageQuerySchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

const earningsSchema = z.object({
  /** Null until the user has an instructor profile. */
  currency: currencySchema.nullable(),
  /** From confirmed lessons that have not completed. */
  pendingMinor: z.int(),
  /** Earned and not yet paid. Negative after the operator refunds a lesson that was already paid out. */
  availableMinor: z.int(),
  paidMinor: z.int(),
  /** The last six months of the teaching zone as `YYYY-MM`, oldest first. Pending earnings are left out. */
  months: z.array(z.object({ month: z.string(), earningsMinor: z.int() })),
});
export type Earnings = z.infer<typeof earningsSchema>;

const lessonEarningsSchema = z.object({
  bookingId: idSchema,
  classTitle: z.string(),
  dancerName: z.string(),
  startUtc: instantSchema,
  /** The booking's status. `confirmed` is pending; `cancelled` is a cancellation without a refund. */
  status: z.enum(['confirmed', 'completed', 'cancelled']),
  currency: currencySchema,
  priceMinor: z.int(),
  feeMinor: z.int(),
  earningsMinor: z.int(),
});
export type LessonEarnings = z.infer<typeof lessonEarningsSchema>;

export const earningsRoutes = {
  getEarnings: {
    method: 'GET',
    path: '/v1/me/earnings',
    summary: 'Get the instructor’s balances and monthly earnings',
    response: earningsSchema,
  },
  listLessonEarnings: {
    method: 'GET',
    path: '/v1/me/earnings/lessons',
    summary: 'List the price, fee and earnings of each captured lesson, latest start first',
    query: pageQuerySchema,
    response: createPageSchema(lessonEarningsSchema),
  },
} satisfies RouteTable;
