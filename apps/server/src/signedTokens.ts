import { addMs } from '@eightcount/domain/durations';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { ApiError } from './ApiError.ts';
import type { Dependencies } from './dependencies.ts';

/** The JWT audience, which keeps a token of one kind from being accepted as another. */
type TokenKind = 'access' | 'join';

export function signToken(
  { settings, clock }: Dependencies,
  kind: TokenKind,
  claims: JWTPayload,
  lifetimeMs: number,
): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(kind)
    .setExpirationTime(addMs(clock.now(), lifetimeMs))
    .sign(Buffer.from(settings.tokenSecret));
}

export async function verifyToken<Claims>(
  { settings, clock }: Dependencies,
  kind: TokenKind,
  token: string,
): Promise<Claims> {
  try {
    const { payload } = await jwtVerify<Claims>(token, Buffer.from(settings.tokenSecret), {
      algorithms: ['HS256'],
      audience: kind,
      currentDate: clock.now(),
    });
    return payload;
  } catch (error) {
    if (!(error instanceof errors.JOSEError)) throw error;
    throw new ApiError('unauthenticated', `The ${kind} token is missing, invalid or expired`);
  }
}
