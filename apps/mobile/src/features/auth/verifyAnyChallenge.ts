import { hasErrorCode } from '@eightcount/contracts/requestError';

/** Tries the challenges from newest to oldest, since the user may type the code of an earlier e-mail. */
export async function verifyAnyChallenge(
  challengeIds: string[],
  verifyChallenge: (challengeId: string) => Promise<unknown>,
): Promise<void> {
  for (const challengeId of [...challengeIds].reverse()) {
    try {
      await verifyChallenge(challengeId);
      return;
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_code') || challengeId === challengeIds[0]) throw error;
    }
  }
}
