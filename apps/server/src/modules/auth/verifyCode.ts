import type { Session } from '@eightcount/contracts/auth';
import type { Dependencies } from '../../dependencies.ts';
import { findUserIdByEmail, insertUser } from '../users/queries.ts';
import { consumeChallenge, throwInvalidCode, type CodeInput } from './challenges.ts';
import { lockEmail, savePasswordHash } from './queries.ts';
import { createSession } from './sessions.ts';

/** Signs in to the challenge's account. A sign-up's challenge first creates the account, unless it exists. */
export async function verifyCode(dependencies: Dependencies, input: CodeInput): Promise<Session> {
  const { email, passwordHash } = await consumeChallenge(dependencies, input);

  return dependencies.database.transaction().execute(async (transaction) => {
    await lockEmail(transaction, email);
    const existingUserId = await findUserIdByEmail(transaction, email);
    if (existingUserId) return createSession(dependencies, transaction, existingUserId);
    if (!passwordHash) throwInvalidCode();

    const userId = await insertUser(transaction, email, dependencies.clock.now());
    await savePasswordHash(transaction, userId, passwordHash);
    return createSession(dependencies, transaction, userId);
  });
}
