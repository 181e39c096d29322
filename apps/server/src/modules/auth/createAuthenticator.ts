import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/router.ts';
import { createTokenVerifier } from '../../signedTokens.ts';
import { findSession, throwSessionEnded } from './sessions.ts';

/** Returns a function that returns the caller of an access token, or throws `unauthenticated`. */
export function createAuthenticator(dependencies: Dependencies): (accessToken: string) => Promise<Caller> {
  const verifyToken = createTokenVerifier<{ sessionId: string }>(dependencies, 'access');
  return async (accessToken) => {
    const { sessionId } = verifyToken(accessToken);
    // Read for each request, so that a sign-out takes effect at once.
    const session = await findSession(dependencies.database, sessionId);
    return { actorId: session?.userId ?? throwSessionEnded(), sessionId };
  };
}
