import { MAX_REPORT_DETAILS_LENGTH } from '@eightcount/domain/accountLimits';
import { z } from 'zod';
import { createTextSchema, idSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';

export const REPORT_REASONS = [
  'harassment',
  'inappropriate',
  'spam',
  'misleading',
  'safety',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

const reportSubjectSchema = z.object({
  type: z.enum(['profile', 'class', 'review', 'message', 'booking']),
  /** For a profile, the user's id. */
  id: idSchema,
});
export type ReportSubject = z.infer<typeof reportSubjectSchema>;

export const reportInputSchema = z.object({
  subject: reportSubjectSchema,
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  details: createTextSchema(MAX_REPORT_DETAILS_LENGTH).optional(),
});
export type ReportInput = z.infer<typeof reportInputSchema>;

export const moderationRoutes = {
  createReport: {
    method: 'POST',
    path: '/v1/reports',
    summary: 'Report a profile, class, review, message or booking to the operator',
    body: reportInputSchema,
    response: z.object({ id: idSchema }),
  },
} satisfies RouteTable;
