import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/router.ts';
import { verifyToken } from '../../signedTokens.ts';
import { getSessionUserId } from './sessions.ts';

export async function authenticateToken(dependencies: Dependencies, accessToken: string): Promise<Caller> {
  const { sessionId } = await verifyToken<{ sessionId: string }>(dependencies, 'access', accessToken);
  // Read the session on every request, so that a sign-out takes effect before the token expires.
  return { actorId: await getSessionUserId(dependencies.database, sessionId), sessionId };
}
