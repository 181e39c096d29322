import type { Dependencies } from '../../dependencies.ts';
import { findUserIdByEmail } from '../users/queries.ts';
import { sendChallenge } from './challenges.ts';
import { createSignInMail, createUnknownAddressMail } from './codeMails.ts';

/** An unknown address also gets a challenge and an e-mail, so that the response does not reveal who has an account. */
export async function requestCode(
  dependencies: Dependencies,
  { email }: { email: string },
): Promise<{ challengeId: string }> {
  const userId = await findUserIdByEmail(dependencies.database, email);
  return sendChallenge(
    dependencies,
    { email, passwordHash: null },
    userId ? createSignInMail : createUnknownAddressMail,
  );
}
