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
  const passwordHash = await hash(password);
  return sendChallenge(
    dependencies,
    { email, passwordHash },
    userId ? createExistingAccountMail : createSignUpMail,
  );
}
