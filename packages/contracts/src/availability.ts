import { hasOverlappingRules } from '@eightcount/domain/availabilityRules';
import { z } from 'zod';
import { createPageSchema, idParamsSchema, localDateSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

const localTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

const availabilityRuleSchema = z
  .object({ weekday: z.int().min(0).max(6), startLocal: localTimeSchema, endLocal: localTimeSchema })
  .refine((rule) => rule.endLocal > rule.startLocal, {
    path: ['endLocal'],
    error: 'Pick an end after the start',
  });

export const availabilitySchema = z.object({
  rules: z
    .array(availabilityRuleSchema)
    .max(70, 'A class can have at most 70 weekly windows')
    .refine((rules) => !hasOverlappingRules(rules), 'These hours overlap others on the same day'),
});

const blackoutSchema = z.object({
  date: localDateSchema,
  startLocal: localTimeSchema,
  endLocal: localTimeSchema,
});
const dateParamsSchema = z.object({ date: localDateSchema });

export const availabilityRoutes = {
  getAvailability: {
    method: 'GET',
    path: '/v1/classes/:id/availability',
    summary: 'Get the weekly rules of a class',
    params: idParamsSchema,
    response: availabilitySchema,
  },
  saveAvailability: {
    method: 'PUT',
    path: '/v1/classes/:id/availability',
    summary: 'Replace the weekly rules of a class',
    params: idParamsSchema,
    body: availabilitySchema,
  },
  listBlackouts: {
    method: 'GET',
    path: '/v1/me/blackouts',
    summary: 'List the blackouts from today on',
    response: createPageSchema(blackoutSchema),
  },
  saveBlackout: {
    method: 'PUT',
    path: '/v1/me/blackouts/:date',
    summary: 'Add a blackout on a date of the teaching zone',
    params: dateParamsSchema,
  },
  deleteBlackout: {
    method: 'DELETE',
    path: '/v1/me/blackouts/:date',
    summary: 'Remove the blackout on a date',
    params: dateParamsSchema,
  },
} satisfies RouteTable;
