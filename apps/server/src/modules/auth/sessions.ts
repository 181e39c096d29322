import type { Session } from '@eightcount/contracts/auth';
import { ACCESS_TOKEN_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import { hash, randomBytes } from 'node:crypto';
import { ApiError } from '../../ApiError.ts';
import { batchLookups } from '../../db/batchCalls.ts';
import type { Database, Transaction } from '../../db/database.ts';
import { isAnyOf } from '../../db/stablePlans.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { PubSub } from '../../realtime/pubSub.ts';
import { getSessionEndedTopic } from '../../realtime/userEvents.ts';
import { signToken } from '../../signedTokens.ts';
import { getUser, isUserActive, lockUsers } from '../users/queries.ts';

export function hashRefreshToken(refreshToken: string): string {
  return hash('sha256', refreshToken);
}

export async function issueTokens(
  dependencies: Dependencies,
  transaction: Transaction,
  session: { id: string; userId: string },
  previousTokenHash: string | null,
): Promise<Session> {
  const refreshToken = randomBytes(32).toString('base64url');
  await transaction
    .insertInto('refreshTokens')
    .values({ tokenHash: hashRefreshToken(refreshToken), sessionId: session.id, previousTokenHash })
    .execute();
  return {
    accessToken: signToken(dependencies, 'access', { sessionId: session.id }, ACCESS_TOKEN_LIFETIME_MS),
    refreshToken,
    user: await getUser(transaction, session.userId),
  };
}

export async function createSession(
  dependencies: Dependencies,
  transaction: Transaction,
  userId: string,
): Promise<Session> {
  await lockUsers(transaction, [userId]);
  if (!(await isUserActive(transaction, userId))) {
    throw new ApiError('account_suspended', `User ${userId} is suspended`);
  }

  const session = await transaction
    .insertInto('sessions')
    .values({ userId, refreshedAt: dependencies.clock.now() })
    .returning(['id', 'userId'])
    .executeTakeFirstOrThrow();
  return issueTokens(dependencies, transaction, session, null);
}

/** Returns undefined for a session that has ended. */
export const findSession = batchLookups((database, ids) =>
  database.selectFrom('sessions').select(['id', 'userId']).where(isAnyOf('id', ids)),
);

export async function isSessionActive(database: Database, sessionId: string): Promise<boolean> {
  return (await findSession(database, sessionId)) !== undefined;
}

export function throwSessionEnded(): never {
  throw new ApiError('unauthenticated', 'The session of this access token has ended');
}

/** Returns the ids of the deleted sessions, to pass to `publishSessionsEnded` after the commit. */
export async function deleteUserSessions(
  transaction: Transaction,
  userId: string,
  keptSessionId: string | null = null,
): Promise<string[]> {
  const sessions = await transaction
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute();
  return sessions.map((session) => session.id);
}

/** Closes the open sockets of `sessionIds`, on every instance. */
export async function publishSessionsEnded(pubSub: PubSub, sessionIds: string[]): Promise<void> {
  for (const sessionId of sessionIds) await pubSub.publish([getSessionEndedTopic(sessionId)], null);
}
