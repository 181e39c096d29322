import {
  CLASS_DURATIONS_MIN,
  MAX_DESCRIPTION_LENGTH,
  MAX_PRICE_MINOR,
  MAX_STYLE_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  MIN_TITLE_LENGTH,
} from '@eightcount/domain/classLimits';
import { z } from 'zod';
import {
  createLineSchema,
  createPageSchema,
  createTextSchema,
  currencySchema,
  idempotencyKeySchema,
  idParamsSchema,
  idSchema,
  instantSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';

export const CLASS_LEVELS = ['beginner', 'intermediate', 'advanced', 'all'] as const;
export type ClassLevel = (typeof CLASS_LEVELS)[number];

export const CLASS_LEVEL_LABELS: Record<ClassLevel, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  all: 'All levels',
};

export const classInputSchema = z.object({
  title: createLineSchema(MAX_TITLE_LENGTH).min(
    MIN_TITLE_LENGTH,
    `Use at least ${MIN_TITLE_LENGTH} characters`,
  ),
  styleId: idSchema,
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  durationMin: z.literal(CLASS_DURATIONS_MIN),
  priceMinor: z.int().min(1, 'Enter a price above zero').max(MAX_PRICE_MINOR, 'Enter a lower price'),
  level: z.enum(CLASS_LEVELS),
  active: z.boolean(),
  coverPhotoId: idSchema.nullable().optional(),
});
export type ClassInput = z.infer<typeof classInputSchema>;

/** A repeated `idempotencyKey` updates the class that its first request created. */
const classCreationSchema = classInputSchema.extend({
  idempotencyKey: idempotencyKeySchema.optional(),
});
export type ClassCreation = z.infer<typeof classCreationSchema>;

export const classSchema = z.object({
  id: idSchema,
  instructorId: idSchema,
  title: z.string(),
  styleId: idSchema,
  description: z.string(),
  durationMin: z.int(),
  priceMinor: z.int(),
  currency: currencySchema,
  level: z.enum(CLASS_LEVELS),
  active: z.boolean(),
  coverUrl: z.string().nullable(),
  createdAt: instantSchema,
});
export type DanceClass = z.infer<typeof classSchema>;

/** `isDeleted` is false if the class was only deactivated, because it has upcoming bookings. */
const classDeletionSchema = classSchema.extend({ isDeleted: z.boolean() });
export type ClassDeletion = z.infer<typeof classDeletionSchema>;

export const styleSchema = z.object({ id: idSchema, name: z.string() });
export type DanceStyle = z.infer<typeof styleSchema>;

export const styleNameSchema = createLineSchema(MAX_STYLE_NAME_LENGTH).regex(
  /[\p{L}\p{N}]/u,
  'Enter the name of the style',
);

export const classRoutes = {
  listStyles: {
    method: 'GET',
    path: '/v1/styles',
    summary: 'List the seeded styles and the custom styles that have a listed class',
    response: createPageSchema(styleSchema),
  },
  listMyStyles: {
    method: 'GET',
    path: '/v1/me/styles',
    summary: 'List the seeded styles and the custom styles that the signed-in instructor uses',
    response: createPageSchema(styleSchema),
  },
  createStyle: {
    method: 'POST',
    path: '/v1/styles',
    summary: 'Add a custom style, or get the existing style of that name',
    body: z.object({ name: styleNameSchema }),
    response: styleSchema,
  },
  updateClass: {
    method: 'PATCH',
    path: '/v1/classes/:id',
    summary: 'Update a class',
    params: idParamsSchema,
    body: classInputSchema.partial(),
    response: classSchema,
  },
  createClass: {
    method: 'POST',
    path: '/v1/classes',
    summary: 'Create a class',
    body: classCreationSchema,
    response: classSchema,
  },
  deleteClass: {
    method: 'DELETE',
    path: '/v1/classes/:id',
    summary: 'Delete a class, or deactivate it if it has upcoming bookings',
    params: idParamsSchema,
    response: classDeletionSchema,
  },
} satisfies RouteTable;
