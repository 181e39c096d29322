import DataLoader from 'dataloader';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/router.ts';
import { createTokenVerifier } from '../../signedTokens.ts';
import { findSessionUserIds, throwSessionEnded } from './sessions.ts';

/** Returns a function that returns the caller of an access token, or throws `unauthenticated`. */
export function createAuthenticator(dependencies: Dependencies): (accessToken: string) => Promise<Caller> {
  const verifyToken = createTokenVerifier<{ sessionId: string }>(dependencies, 'access');
  // Requests that arrive in one turn of the event loop share a query. Nothing is cached, and each query starts
  // after its requests have arrived, so a sign-out takes effect at once.
  const userIdLoader = new DataLoader(
    (sessionIds: readonly string[]) => findSessionUserIds(dependencies.database, sessionIds),
    { cache: false, batchScheduleFn: (loadBatch) => setImmediate(loadBatch) },
  );

  return async (accessToken) => {
    const { sessionId } = verifyToken(accessToken);
    return { actorId: (await userIdLoader.load(sessionId)) ?? throwSessionEnded(), sessionId };
  };
}
