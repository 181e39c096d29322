import { MAX_DISPLAY_NAME_LENGTH } from '@eightcount/domain/accountLimits';
import { z } from 'zod';
import {
  createLineSchema,
  idSchema,
  instantSchema,
  removeDuplicates,
  roleSchema,
  timeZoneSchema,
} from './primitives.ts';
import type { RouteTable } from './route.ts';

/** What other users may see of a user. */
export const publicUserSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** A path on the server's origin. */
  photoUrl: z.string().nullable(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;

/** A new user has an empty `displayName` and no `roles` until they finish sign-up. */
export const userSchema = publicUserSchema.extend({
  email: z.string(),
  roles: z.array(roleSchema),
  timeZone: z.string(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const displayNameSchema = createLineSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter your name');

const userUpdateSchema = z.object({
  displayName: displayNameSchema.optional(),
  roles: z.array(roleSchema).min(1).overwrite(removeDuplicates).optional(),
  timeZone: timeZoneSchema.optional(),
  photoId: idSchema.nullable().optional(),
});
export type UserUpdate = z.infer<typeof userUpdateSchema>;

const photoSchema = z.object({
  id: idSchema,
  /** A path on the server's origin. */
  url: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export const userRoutes = {
  getMe: { method: 'GET', path: '/v1/me', summary: 'Get the signed-in user', response: userSchema },
  updateMe: {
    method: 'PATCH',
    path: '/v1/me',
    summary: 'Update the signed-in user',
    body: userUpdateSchema,
    response: userSchema,
  },
  uploadPhoto: {
    method: 'POST',
    path: '/v1/photos',
    summary: 'Upload a JPEG, PNG or WebP image, sent as the request body',
    response: photoSchema,
  },
} satisfies RouteTable;
