import { z } from 'zod';
import { classSchema, styleSchema } from './classes.ts';
import { createPageSchema, idParamsSchema, idSchema, pageQuerySchema } from './primitives.ts';
import type { RouteTable } from './route.ts';
import { publicUserSchema } from './users.ts';

const instructorSummarySchema = publicUserSchema.extend({
  studioName: z.string().nullable(),
  timeZone: z.string(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type InstructorSummary = z.infer<typeof instructorSummarySchema>;

const classListingSchema = classSchema.extend({ styleName: z.string(), instructor: instructorSummarySchema });
export type ClassListing = z.infer<typeof classListingSchema>;

const instructorPageSchema = instructorSummarySchema.extend({
  bio: z.string(),
  languages: z.array(z.string()),
  styles: z.array(styleSchema),
  classes: z.array(classListingSchema),
});
export type InstructorPage = z.infer<typeof instructorPageSchema>;

const classListQuerySchema = pageQuerySchema.extend({ styleId: idSchema.optional() });
export type ClassListQuery = z.infer<typeof classListQuerySchema>;

export const catalogRoutes = {
  listClasses: {
    method: 'GET',
    path: '/v1/classes',
    summary: 'Browse the listed classes',
    query: classListQuerySchema,
    response: createPageSchema(classListingSchema),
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
} satisfies RouteTable;
