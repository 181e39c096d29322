import type { Session } from '@eightcount/contracts/auth';
import { hash } from '@node-rs/argon2';
import type { Dependencies } from '../../dependencies.ts';
import { findUserIdByEmail, lockUsers } from '../users/queries.ts';
import { consumeChallenge, throwInvalidCode, type CodeInput } from './challenges.ts';
import { savePasswordHash } from './queries.ts';
import { createSession, deleteUserSessions, publishSessionsEnded } from './sessions.ts';

export async function resetPassword(
  dependencies: Dependencies,
  input: CodeInput & { password: string },
): Promise<Session> {
  const { database, pubSub } = dependencies;
  const { email } = await consumeChallenge(dependencies, input);
  const userId = (await findUserIdByEmail(database, email)) ?? throwInvalidCode();
  const passwordHash = await hash(input.password);

  const { session, endedSessionIds } = await database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [userId]);
    await savePasswordHash(transaction, userId, passwordHash);
    await transaction.deleteFrom('passwordAttempts').where('email', '=', email).execute();
    return {
      endedSessionIds: await deleteUserSessions(transaction, userId),
      session: await createSession(dependencies, transaction, userId),
    };
  });
  await publishSessionsEnded(pubSub, endedSessionIds);
  return session;
}
