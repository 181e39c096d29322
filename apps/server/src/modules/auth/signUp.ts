import { hash } from '@node-rs/argon2';
import type { Dependencies } from '../../dependencies.ts';
import { findUserIdByEmail } from '../users/queries.ts';
import { sendChallenge } from './challenges.ts';
import { createExistingAccountMail, createSignUpMail } from './codeMails.ts';

export async function signUp(
  dependencies: Dependencies,
  { email, password }: { email: string; password: string },
): Promise<{ challengeId: string }> {
  const userId = await findUserIdByEmail(dependencies.database, email);
  // Hash for an existing account too, so that the response time does not reveal it.
  const passwordHash = await hash(password);
  return sendChallenge(
    dependencies,
    { email, passwordHash: userId ? null : passwordHash },
    userId ? createExistingAccountMail : createSignUpMail,
  );
}
