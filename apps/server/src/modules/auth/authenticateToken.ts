import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/router.ts';
import { verifyToken } from '../../signedTokens.ts';

export async function authenticateToken(dependencies: Dependencies, accessToken: string): Promise<Caller> {
  const { sessionId } = await verifyToken<{ sessionId: string }>(dependencies, 'access', accessToken);

  // Read the session on every request, so that a sign-out takes effect before the token expires.
  const session = await dependencies.database
    .selectFrom('sessions')
    .select('userId')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthenticated', 'The session of this access token has ended');
  return { actorId: session.userId, sessionId };
}
