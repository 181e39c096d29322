import type { Dependencies } from '../../dependencies.ts';
import { consumeChallenge, throwInvalidCode, type CodeInput } from '../auth/challenges.ts';
import { findUserIdByEmail } from '../users/queries.ts';

/** Returns the id of the user to whom the code was sent. */
export async function verifyDeletionCode(dependencies: Dependencies, input: CodeInput): Promise<string> {
  const { email } = await consumeChallenge(dependencies, input);
  return (await findUserIdByEmail(dependencies.database, email)) ?? throwInvalidCode();
}
