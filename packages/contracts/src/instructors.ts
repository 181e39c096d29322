import {
  MAX_BIO_LENGTH,
  MAX_BUFFER_MIN,
  MAX_LANGUAGE_COUNT,
  MAX_PROFILE_STYLE_COUNT,
  MAX_STUDIO_NAME_LENGTH,
} from '@eightcount/domain/classLimits';
import { LANGUAGES } from '@eightcount/domain/languages';
import { MAX_ACCOUNT_REFERENCE_LENGTH, MAX_HOLDER_NAME_LENGTH } from '@eightcount/domain/payoutLimits';
import { z } from 'zod';
import { currentPasswordSchema } from './auth.ts';
import {
  createLineSchema,
  createTextSchema,
  currencySchema,
  idSchema,
  removeDuplicates,
  timeZoneSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';

export const instructorInputSchema = z.object({
  bio: createTextSchema(MAX_BIO_LENGTH),
  styleIds: z
    .array(idSchema)
    .max(MAX_PROFILE_STYLE_COUNT, `Choose at most ${MAX_PROFILE_STYLE_COUNT} styles`)
    .overwrite(removeDuplicates),
  studioName: createLineSchema(MAX_STUDIO_NAME_LENGTH).nullable().default(null),
  timeZone: timeZoneSchema,
  currency: currencySchema,
  /** ISO 639-1 codes. */
  languages: z
    .array(z.enum(Object.keys(LANGUAGES)))
    .max(MAX_LANGUAGE_COUNT, `Choose at most ${MAX_LANGUAGE_COUNT} languages`)
    .overwrite(removeDuplicates)
    .optional(),
});
export type InstructorInput = z.infer<typeof instructorInputSchema>;

const scheduleSettingsSchema = z.object({
  timeZone: timeZoneSchema.optional(),
  bufferMin: z.int().min(0).max(MAX_BUFFER_MIN).optional(),
});
export type ScheduleSettings = z.infer<typeof scheduleSettingsSchema>;

/** The instructor's own view of their profile. */
const instructorProfileSchema = z.object({
  userId: idSchema,
  bio: z.string(),
  styleIds: z.array(idSchema),
  /** Equal to `styleIds`. */
  styles: z.array(idSchema),
  studioName: z.string().nullable(),
  timeZone: z.string(),
  currency: currencySchema,
  isCurrencyLocked: z.boolean(),
  languages: z.array(z.string()),
  bufferMin: z.int(),
  payoutAccountId: idSchema.nullable(),
  published: z.boolean(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type InstructorProfile = z.infer<typeof instructorProfileSchema>;

export const payoutAccountInputSchema = z.object({
  holderName: createLineSchema(MAX_HOLDER_NAME_LENGTH).min(1, 'Enter the account holder’s name'),
  accountReference: createLineSchema(MAX_ACCOUNT_REFERENCE_LENGTH).min(1, 'Enter your account details'),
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
  updateScheduleSettings: {
    method: 'PATCH',
    path: '/v1/me/instructor',
    summary: 'Change the teaching zone or the buffer between lessons',
    body: scheduleSettingsSchema,
    response: instructorProfileSchema,
  },
  savePayoutAccount: {
    method: 'PUT',
    path: '/v1/me/payout-account',
    summary: 'Link a payout account, or replace it with the password',
    body: payoutAccountInputSchema,
  },
} satisfies RouteTable;
