import type { Session } from '@eightcount/contracts/auth';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createSession } from './sessions.ts';
import { verifyPassword } from './verifyPassword.ts';

export async function signIn(
  dependencies: Dependencies,
  { email, password }: { email: string; password: string },
): Promise<Session> {
  const userId = await verifyPassword(dependencies, email, password);
  if (!userId) throw new ApiError('invalid_credentials', 'email or password is wrong');
  return dependencies.database
    .transaction()
    .execute((transaction) => createSession(dependencies, transaction, userId));
}
