import type { Dependencies } from '../../dependencies.ts';
import { hashRefreshToken, publishSessionsEnded } from './sessions.ts';

export async function signOut(
  { database, pubSub }: Dependencies,
  { refreshToken }: { refreshToken: string },
): Promise<void> {
  const session = await database
    .deleteFrom('sessions')
    .using('refreshTokens')
    .whereRef('refreshTokens.sessionId', '=', 'sessions.id')
    .where('refreshTokens.tokenHash', '=', hashRefreshToken(refreshToken))
    .returning('sessions.id')
    .executeTakeFirst();
  if (session) await publishSessionsEnded(pubSub, [session.id]);
}
