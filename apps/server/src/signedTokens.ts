import { addMs } from '@eightcount/domain/durations';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { ApiError } from './ApiError.ts';
import type { Settings } from './dependencies.ts';
import type { Clock } from './ports/Clock.ts';

/** The JWT audience, which keeps a token of one kind from being accepted as another. */
type TokenKind = 'access' | 'join';

interface TokenDependencies {
  settings: Pick<Settings, 'tokenSecret'>;
  clock: Clock;
}

export function signToken(
  { settings, clock }: TokenDependencies,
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
  { settings, clock }: TokenDependencies,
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
