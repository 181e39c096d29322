import type { Session } from '@eightcount/contracts/auth';
import { SESSION_IDLE_TIMEOUT_MS } from '@eightcount/domain/accountLimits';
import { addMs } from '@eightcount/domain/durations';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashRefreshToken, issueTokens } from './sessions.ts';
import { signOut } from './signOut.ts';

/**
 * Accepts the token that the session last used, whose response may have been lost, and that token's successors.
 * Any other token of the session may have been stolen, and ends it.
 */
export async function refreshSession(
  dependencies: Dependencies,
  { refreshToken }: { refreshToken: string },
): Promise<Session> {
  const now = dependencies.clock.now();
  const tokenHash = hashRefreshToken(refreshToken);

  const refreshedSession = await dependencies.database.transaction().execute(async (transaction) => {
    const session = await transaction
      .updateTable('sessions')
      .from('refreshTokens')
      .set({ lastUsedTokenHash: tokenHash, refreshedAt: now })
      .whereRef('refreshTokens.sessionId', '=', 'sessions.id')
      .where('refreshTokens.tokenHash', '=', tokenHash)
      .where('refreshedAt', '>', addMs(now, -SESSION_IDLE_TIMEOUT_MS))
      .where((eb) =>
        eb.or([
          eb('lastUsedTokenHash', '=', tokenHash),
          eb('lastUsedTokenHash', 'is not distinct from', eb.ref('previousTokenHash')),
        ]),
      )
      .returning(['sessions.id', 'sessions.userId'])
      .executeTakeFirst();
    return session && issueTokens(dependencies, transaction, session, tokenHash);
  });
  if (refreshedSession) return refreshedSession;

  await signOut(dependencies, { refreshToken });
  throw new ApiError('unauthenticated', 'refreshToken is unknown, superseded or expired');
}
