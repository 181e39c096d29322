import { hasOverlappingRules } from '@eightcount/domain/availabilityRules';
import { WHOLE_DAY } from '@eightcount/domain/blackouts';
import { MAX_BLACKOUT_DAY_COUNT, MAX_RULE_COUNT } from '@eightcount/domain/classLimits';
import type { LocalTimeRange } from '@eightcount/domain/slots';
import { z } from 'zod';
import { classSchema } from './classes.ts';
import { createPageSchema, idParamsSchema, idSchema, localDateSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

const localTimeSchema = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/);

const endAfterStartCheck = z.refine<LocalTimeRange>((range) => range.endLocal > range.startLocal, {
  path: ['endLocal'],
  error: 'Pick an end after the start',
});

const availabilityRuleSchema = z
  .object({ weekday: z.int().min(0).max(6), startLocal: localTimeSchema, endLocal: localTimeSchema })
  .check(endAfterStartCheck);

export const availabilitySchema = z.object({
  rules: z
    .array(availabilityRuleSchema)
    .max(MAX_RULE_COUNT, {
      error: `A class can have at most ${MAX_RULE_COUNT} sets of hours a week`,
      abort: true,
    })
    .refine((rules) => !hasOverlappingRules(rules), 'These hours overlap others on the same day'),
});

/** The instructor's own view of a class. */
const ownedClassSchema = classSchema.extend({
  coverPhotoId: idSchema.nullable(),
  isListed: z.boolean(),
  /** Whether the operator has hidden the class. */
  isHidden: z.boolean(),
  rules: z.array(availabilityRuleSchema),
});
export type OwnedClass = z.infer<typeof ownedClassSchema>;

const blackoutSchema = z.object({
  date: localDateSchema,
  startLocal: localTimeSchema,
  endLocal: localTimeSchema,
});

const blackoutParamsSchema = z.object({
  date: localDateSchema.startsWith('2', 'date must be in the years 2000 to 2999'),
});

/** The number of consecutive dates, starting with the `date` of the path. */
const dayCountSchema = z.coerce.number<number>().int().min(1).max(MAX_BLACKOUT_DAY_COUNT).default(1);

export const blackoutInputSchema = z
  .object({
    dayCount: dayCountSchema,
    startLocal: localTimeSchema.default(WHOLE_DAY.startLocal),
    endLocal: localTimeSchema.default(WHOLE_DAY.endLocal),
  })
  .check(endAfterStartCheck);

export const availabilityRoutes = {
  listMyClasses: {
    method: 'GET',
    path: '/v1/me/classes',
    summary: 'List the signed-in instructor’s classes, with their weekly rules',
    response: createPageSchema(ownedClassSchema),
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
  saveBlackouts: {
    method: 'PUT',
    path: '/v1/me/blackouts/:date',
    summary: 'Add a blackout on one or more dates of the teaching zone; without times, for the whole date',
    params: blackoutParamsSchema,
    body: blackoutInputSchema,
  },
  deleteBlackouts: {
    method: 'DELETE',
    path: '/v1/me/blackouts/:date',
    summary: 'Remove the blackouts on one or more dates; with times, only those that have these times',
    params: blackoutParamsSchema,
    query: z.object({
      dayCount: dayCountSchema,
      startLocal: localTimeSchema.optional(),
      endLocal: localTimeSchema.optional(),
    }),
  },
} satisfies RouteTable;
