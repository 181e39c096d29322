import {
  CODE_LENGTH,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '@eightcount/domain/accountLimits';
import { z } from 'zod';
import { idSchema } from './primitives.ts';
import type { RouteTable } from './route.ts';
import { userSchema } from './users.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, { error: 'Enter your e-mail address', abort: true })
  .max(MAX_EMAIL_LENGTH, { error: 'This address is too long', abort: true })
  .includes('@', { error: 'This address needs an @', abort: true })
  .regex(/@.+\.[^.]{2,}$/, { error: 'This address needs an ending, like .com', abort: true })
  .regex(z.regexes.html5Email, 'Check this address for typing errors');

export const newPasswordSchema = z
  .string()
  .refine(
    (password) => [...password].length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  )
  .refine(
    (password) => [...password].length <= MAX_PASSWORD_LENGTH,
    `Use at most ${MAX_PASSWORD_LENGTH} characters`,
  );

export const currentPasswordSchema = z.string().min(1, 'Enter your password').max(1024);

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code`);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

const challengeSchema = z.object({ challengeId: idSchema });
const verificationSchema = challengeSchema.extend({ code: codeSchema });
const refreshTokenSchema = z.object({ refreshToken: z.string().max(500) });

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = {
  signUp: {
    method: 'POST',
    path: '/v1/auth/sign-up',
    summary: 'Start a sign-up by e-mailing a code',
    isPublic: true,
    body: signUpSchema,
    response: challengeSchema,
  },
  requestCode: {
    method: 'POST',
    path: '/v1/auth/codes',
    summary: 'E-mail a code for sign-in or password reset',
    isPublic: true,
    body: z.object({ email: emailSchema }),
    response: challengeSchema,
  },
  verifyCode: {
    method: 'POST',
    path: '/v1/auth/verify',
    summary: 'Exchange a code for a session',
    isPublic: true,
    body: verificationSchema,
    response: sessionSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/v1/auth/reset-password',
    summary: 'Set a new password with a code, ending every other session',
    isPublic: true,
    body: verificationSchema.extend({ password: newPasswordSchema }),
    response: sessionSchema,
  },
  signIn: {
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Sign in with a password',
    isPublic: true,
    body: signInSchema,
    response: sessionSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/v1/auth/refresh',
    summary: 'Rotate a refresh token',
    isPublic: true,
    body: refreshTokenSchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'End a session',
    isPublic: true,
    body: refreshTokenSchema,
  },
} satisfies RouteTable;
