import { MAX_MATCH_COUNT, MAX_QUERY_LENGTH } from '@eightcount/domain/catalogLimits';
import { CLASS_DURATIONS_MIN } from '@eightcount/domain/classLimits';
import { TIMES_OF_DAY } from '@eightcount/domain/timesOfDay';
import { z } from 'zod';
import { CLASS_LEVELS, classSchema, styleSchema } from './classes.ts';
import {
  createLineSchema,
  createPageSchema,
  currencySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  timeZoneSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';
import { publicUserSchema } from './users.ts';

const MAX_FILTER_VALUE_COUNT = 100;

const instructorSummarySchema = publicUserSchema.extend({
  studioName: z.string().nullable(),
  timeZone: z.string(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type InstructorSummary = z.infer<typeof instructorSummarySchema>;

export const classListingSchema = classSchema.extend({
  styleName: z.string(),
  instructor: instructorSummarySchema,
  /** The start of the earliest open slot. */
  nextStartUtc: instantSchema.nullable(),
});
export type ClassListing = z.infer<typeof classListingSchema>;

const instructorPageSchema = instructorSummarySchema.extend({
  bio: z.string(),
  languages: z.array(z.string()),
  styles: z.array(styleSchema),
  classes: z.array(classListingSchema),
});
export type InstructorPage = z.infer<typeof instructorPageSchema>;

/** Returns the schema of a query parameter that may be repeated. A single occurrence arrives as a string. */
function createRepeatedSchema<Value>(valueSchema: z.ZodType<Value>): z.ZodType<Value[]> {
  return z.preprocess((value) => [value].flat(), z.array(valueSchema).max(MAX_FILTER_VALUE_COUNT));
}

const priceBoundSchema = z.coerce.number().pipe(z.int32().min(0));

/** A class must match every given filter, and any one value of a repeated filter. */
const classFilterSchema = z
  .object({
    styleId: idSchema.or(z.literal('')),
    query: createLineSchema(MAX_QUERY_LENGTH),
    levels: createRepeatedSchema(z.enum(CLASS_LEVELS)),
    durationsMin: createRepeatedSchema(z.coerce.number().pipe(z.literal(CLASS_DURATIONS_MIN))),
    languages: createRepeatedSchema(z.string().regex(/^[a-z]{2}$/)),
    currency: currencySchema,
    minPriceMinor: priceBoundSchema,
    maxPriceMinor: priceBoundSchema,
    timesOfDay: createRepeatedSchema(z.enum(TIMES_OF_DAY)),
    timeZone: timeZoneSchema,
  })
  .partial()
  .refine(
    (filter) => filter.currency || (filter.minPriceMinor ?? filter.maxPriceMinor) === undefined,
    'minPriceMinor and maxPriceMinor require currency',
  )
  .refine((filter) => filter.timeZone || !filter.timesOfDay, 'timesOfDay requires timeZone');
export type ClassFilter = z.infer<typeof classFilterSchema>;

const classListQuerySchema = classFilterSchema.safeExtend(pageQuerySchema.shape);
export type ClassListQuery = z.infer<typeof classListQuerySchema>;

/** `hasMore` is true if counting stopped at `count`. */
const classCountSchema = z.object({ count: z.int(), hasMore: z.boolean() });
export type ClassCount = z.infer<typeof classCountSchema>;

const priceHistogramSchema = z.object({
  currency: currencySchema,
  /** The currencies that have a listed class. */
  currencies: z.array(currencySchema),
  /** The lower bound of the first bucket. */
  startMinor: z.int(),
  bucketWidthMinor: z.int(),
  bucketCounts: z.array(z.int()),
});
export type PriceHistogram = z.infer<typeof priceHistogramSchema>;

export const catalogRoutes = {
  listClasses: {
    method: 'GET',
    path: '/v1/classes',
    summary: 'Browse, search and filter the listed classes, in rank order',
    query: classListQuerySchema,
    response: createPageSchema(classListingSchema),
  },
  countClasses: {
    method: 'GET',
    path: '/v1/class-count',
    summary: `Count the listed classes that match a filter, up to ${MAX_MATCH_COUNT}`,
    query: classFilterSchema,
    response: classCountSchema,
  },
  getPriceHistogram: {
    method: 'GET',
    path: '/v1/price-histogram',
    summary: 'Get the distribution of prices in a currency, or in another if it has no listed class',
    query: z.object({ currency: currencySchema }),
    response: priceHistogramSchema,
  },
  getClass: {
    method: 'GET',
    path: '/v1/classes/:id',
    summary: 'Get a listed class, or one of the signed-in instructor’s',
    params: idParamsSchema,
    response: classListingSchema,
  },
  getInstructor: {
    method: 'GET',
    path: '/v1/instructors/:id',
    summary: 'Get a published instructor with their listed classes',
    params: idParamsSchema,
    response: instructorPageSchema,
  },
  listSavedClasses: {
    method: 'GET',
    path: '/v1/me/saved-classes',
    summary: 'List the saved classes that are still listed, last saved first',
    query: pageQuerySchema,
    response: createPageSchema(classListingSchema),
  },
  listSavedClassIds: {
    method: 'GET',
    path: '/v1/me/saved-class-ids',
    summary: 'List the ids of the saved classes that are still listed',
    response: createPageSchema(idSchema),
  },
  addSavedClass: {
    method: 'PUT',
    path: '/v1/me/saved-classes/:id',
    summary: 'Add a listed class to the saved classes',
    params: idParamsSchema,
  },
  removeSavedClass: {
    method: 'DELETE',
    path: '/v1/me/saved-classes/:id',
    summary: 'Remove a class from the saved classes',
    params: idParamsSchema,
  },
} satisfies RouteTable;
