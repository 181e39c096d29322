import type { Session } from '@eightcount/contracts/auth';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockUsers } from '../users/queries.ts';
import { findCredential } from './queries.ts';
import { createSession } from './sessions.ts';
import { verifyPassword } from './verifyPassword.ts';

function throwInvalidCredentials(): never {
  throw new ApiError('invalid_credentials', 'email or password is wrong');
}

export async function signIn(
  dependencies: Dependencies,
  { email, password }: { email: string; password: string },
): Promise<Session> {
  const { userId, passwordHash } =
    (await verifyPassword(dependencies, email, password)) ?? throwInvalidCredentials();

  return dependencies.database.transaction().execute(async (transaction) => {
    // A password reset that committed during the verification must not leave this session behind.
    await lockUsers(transaction, [userId]);
    const currentCredential = await findCredential(transaction, email);
    if (currentCredential?.passwordHash !== passwordHash) throwInvalidCredentials();
    return createSession(dependencies, transaction, userId);
  });
}
