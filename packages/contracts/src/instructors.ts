import { z } from 'zod';
import { currentPasswordSchema } from './auth.ts';
import {
  createLineSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  timeZoneSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';

export const instructorInputSchema = z.object({
  bio: createTextSchema(2000),
  styleIds: z.array(idSchema).max(12, 'Choose at most 12 styles'),
  studioName: createLineSchema(80).nullable().default(null),
  timeZone: timeZoneSchema,
  currency: currencySchema,
  /** ISO 639-1 codes. */
  languages: z
    .array(z.string().regex(/^[a-z]{2}$/))
    .max(10)
    .optional(),
});
export type InstructorInput = z.infer<typeof instructorInputSchema>;

/** The instructor's own view of their profile. */
const instructorProfileSchema = z.object({
  userId: idSchema,
  bio: z.string(),
  styleIds: z.array(idSchema),
  studioName: z.string().nullable(),
  timeZone: z.string(),
  currency: currencySchema,
  languages: z.array(z.string()),
  bufferMin: z.int(),
  payoutAccountId: idSchema.nullable(),
  published: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type InstructorProfile = z.infer<typeof instructorProfileSchema>;

export const payoutAccountInputSchema = z.object({
  holderName: createLineSchema(100).min(1, 'Enter the account holder’s name'),
  accountReference: createLineSchema(100).min(1, 'Enter your account details'),
  password: currentPasswordSchema.optional(),
});
export type PayoutAccountInput = z.infer<typeof payoutAccountInputSchema>;

const payoutAccountSchema = z.object({ holderName: z.string(), accountReferenceSuffix: z.string() });
export type PayoutAccount = z.infer<typeof payoutAccountSchema>;

const instructorAccountSchema = z.object({
  profile: instructorProfileSchema.nullable(),
  payoutAccount: payoutAccountSchema.nullable(),
});
export type InstructorAccount = z.infer<typeof instructorAccountSchema>;

export const instructorRoutes = {
  getInstructorAccount: {
    method: 'GET',
    path: '/v1/me/instructor',
    summary: 'Get the instructor profile and the payout account',
    response: instructorAccountSchema,
  },
  saveInstructorProfile: {
    method: 'PUT',
    path: '/v1/me/instructor',
    summary: 'Create or replace the instructor profile',
    body: instructorInputSchema,
    response: instructorProfileSchema,
  },
  savePayoutAccount: {
    method: 'PUT',
    path: '/v1/me/payout-account',
    summary: 'Link a payout account',
    body: payoutAccountInputSchema,
  },
} satisfies RouteTable;
