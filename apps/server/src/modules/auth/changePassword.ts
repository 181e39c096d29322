import type { PasswordChange } from '@eightcount/contracts/account';
import { hash } from '@node-rs/argon2';
import type { Dependencies } from '../../dependencies.ts';
import type { Caller } from '../../http/router.ts';
import { lockUsers } from '../users/queries.ts';
import { savePasswordHash } from './queries.ts';
import { deleteUserSessions, isSessionActive, publishSessionsEnded, throwSessionEnded } from './sessions.ts';
import { assertPassword } from './verifyPassword.ts';

export async function changePassword(
  dependencies: Dependencies,
  { actorId, sessionId, currentPassword, newPassword }: PasswordChange & Caller,
): Promise<void> {
  await assertPassword(dependencies, actorId, currentPassword);
  const passwordHash = await hash(newPassword);

  const endedSessionIds = await dependencies.database.transaction().execute(async (transaction) => {
    await lockUsers(transaction, [actorId]);
    // A password reset that committed during the verification has ended this session, and must not be undone.
    if (!(await isSessionActive(transaction, sessionId))) throwSessionEnded();
    await savePasswordHash(transaction, actorId, passwordHash);
    return deleteUserSessions(transaction, actorId, sessionId);
  });
  await publishSessionsEnded(dependencies.pubSub, endedSessionIds);
}
