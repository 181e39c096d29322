import { SECOND_MS } from '@eightcount/domain/durations';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import { ApiError } from './ApiError.ts';
import type { Settings } from './dependencies.ts';
import type { Clock } from './ports/Clock.ts';

/** The JWT audience, which keeps a token of one kind from being accepted as another. */
type TokenKind = 'access' | 'join';

interface TokenDependencies {
  settings: Pick<Settings, 'tokenSecret'>;
  clock: Clock;
}

const ALGORITHM = 'HS256';

export function signToken(
  { settings, clock }: TokenDependencies,
  kind: TokenKind,
  claims: object,
  lifetimeMs: number,
): string {
  const signClaims = createSigner({
    key: settings.tokenSecret,
    algorithm: ALGORITHM,
    aud: kind,
    clockTimestamp: clock.now().getTime(),
    expiresIn: lifetimeMs,
    noTimestamp: true,
  });
  return signClaims(claims);
}

/** Returns a function that returns the claims of a valid token of `kind`, and throws `unauthenticated` for any other. */
export function createTokenVerifier<Claims>(
  { settings, clock }: TokenDependencies,
  kind: TokenKind,
): (token: string) => Claims {
  const verifySignature = createVerifier({
    key: settings.tokenSecret,
    algorithms: [ALGORITHM],
    allowedAud: kind,
    requiredClaims: ['aud', 'exp'],
    // The library would read the system clock.
    ignoreExpiration: true,
  });

  return (token) => {
    try {
      const claims: Claims & { exp: number } = verifySignature(token);
      if (clock.now().getTime() < claims.exp * SECOND_MS) return claims;
    } catch (error) {
      if (!(error instanceof TokenError)) throw error;
    }
    throw new ApiError('unauthenticated', `The ${kind} token is missing, invalid or expired`);
  };
}
