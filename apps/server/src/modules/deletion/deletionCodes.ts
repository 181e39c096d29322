import type { Dependencies } from '../../dependencies.ts';
import { consumeChallenge, sendChallenge, throwInvalidCode, type CodeInput } from '../auth/challenges.ts';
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

/** Returns the id of the user to whom the code was sent. */
export async function verifyDeletionCode(dependencies: Dependencies, input: CodeInput): Promise<string> {
  const { email } = await consumeChallenge(dependencies, input);
  return (await findUserIdByEmail(dependencies.database, email)) ?? throwInvalidCode();
}
