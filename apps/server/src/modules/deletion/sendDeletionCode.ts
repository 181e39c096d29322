import type { Dependencies } from '../../dependencies.ts';
import { sendChallenge } from '../auth/challenges.ts';
import { createDeletionMail, createUnknownAddressDeletionMail } from '../auth/codeMails.ts';
import { findUserIdByEmail } from '../users/queries.ts';

/** An unknown address also gets a challenge and an e-mail, so that the page does not reveal who has an account. */
export async function sendDeletionCode(
  dependencies: Dependencies,
  email: string,
): Promise<{ challengeId: string }> {
  const userId = await findUserIdByEmail(dependencies.database, email);
  const createMail = userId ? createDeletionMail : createUnknownAddressDeletionMail;
  return sendChallenge(dependencies, { email, passwordHash: null }, createMail);
}
