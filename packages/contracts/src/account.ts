import { z } from 'zod';
import { currentPasswordSchema, newPasswordSchema } from './auth.ts';
import { bookingSchema } from './bookings.ts';
import { currencySchema, instantSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';
import { userSchema } from './users.ts';

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

const operatorSchema = z.object({ termsUrl: z.string(), privacyUrl: z.string(), supportEmail: z.string() });
export type Operator = z.infer<typeof operatorSchema>;

const exportLinkSchema = z.object({
  /** A path on the server's origin. It needs no access token, and works once. */
  url: z.string(),
  expiresAt: instantSchema,
});
export type ExportLink = z.infer<typeof exportLinkSchema>;

const deletionPreviewSchema = z.object({
  /** The first 20 confirmed bookings, in either role. Deletion is refused while there is one. */
  confirmedBookings: z.array(bookingSchema),
  /** The requests, in either role, that deletion cancels. */
  pendingRequestCount: z.int(),
  /** Earnings that are still paid to the payout account after deletion. */
  unpaidBalance: z.object({ amountMinor: z.int(), currency: currencySchema }).nullable(),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const accountRoutes = {
  changePassword: {
    method: 'PUT',
    path: '/v1/me/password',
    summary: 'Change the password, ending every other session',
    body: passwordChangeSchema,
  },
  getOperator: {
    method: 'GET',
    path: '/v1/operator',
    summary: 'Get the addresses of the operator’s terms, privacy policy and support',
    isPublic: true,
    response: operatorSchema,
  },
  createExportLink: {
    method: 'POST',
    path: '/v1/me/export',
    summary: 'Create a link that downloads the signed-in user’s data',
    response: exportLinkSchema,
  },
  getDeletionPreview: {
    method: 'GET',
    path: '/v1/me/deletion-preview',
    summary: 'Get what prevents the deletion of the account, and what it would change',
    response: deletionPreviewSchema,
  },
  deleteMe: { method: 'DELETE', path: '/v1/me', summary: 'Delete the account', response: userSchema },
} satisfies RouteTable;
