import { z } from 'zod';
import { idParamsSchema, instantSchema, localDateSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

const slotSchema = z.object({ startUtc: instantSchema, endUtc: instantSchema });
export type Slot = z.infer<typeof slotSchema>;

const slotListSchema = z.object({ timeZone: z.string(), items: z.array(slotSchema) });
export type SlotList = z.infer<typeof slotListSchema>;

/** Inclusive dates in the teaching zone. */
const slotListQuerySchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'to must not be before from' });
export type SlotListQuery = z.infer<typeof slotListQuerySchema>;

export const slotRoutes = {
  listClassSlots: {
    method: 'GET',
    path: '/v1/classes/:id/slots',
    summary: 'List the open slots of a class between two dates of the teaching zone, inclusive',
    params: idParamsSchema,
    query: slotListQuerySchema,
    response: slotListSchema,
  },
  listRescheduleSlots: {
    method: 'GET',
    path: '/v1/bookings/:id/slots',
    summary: 'List the slots to which a booking can be rescheduled, between two dates of the teaching zone',
    params: idParamsSchema,
    query: slotListQuerySchema,
    response: slotListSchema,
  },
} satisfies RouteTable;
