import { createContext, use, useState, type ReactNode } from 'react';

type SendCode = () => Promise<{ challengeId: string }>;

export interface Challenge {
  email: string;
  /** Oldest first. A new code does not cancel an older one. */
  challengeIds: string[];
  sentAtMs: number;
  sendCode: SendCode;
}

interface ChallengeState {
  challenge: Challenge | undefined;
  /** Calls `sendCode`, and keeps it for "Send a new code". */
  startChallenge: (email: string, sendCode: SendCode) => Promise<void>;
}

const ChallengeContext = createContext<ChallengeState | null>(null);

/** Holds the pending challenge outside the navigation state, because a sign-up's `sendCode` holds the password. */
export function ChallengeProvider({ children }: { children: ReactNode }): ReactNode {
  const [challenge, setChallenge] = useState<Challenge>();

  async function startChallenge(email: string, sendCode: SendCode): Promise<void> {
    const { challengeId } = await sendCode();
    const earlierIds = challenge?.sendCode === sendCode ? challenge.challengeIds : [];
    setChallenge({ email, challengeIds: [...earlierIds, challengeId], sentAtMs: Date.now(), sendCode });
  }

  return <ChallengeContext value={{ challenge, startChallenge }}>{children}</ChallengeContext>;
}

export function useStartChallenge(): ChallengeState['startChallenge'] {
  const state = use(ChallengeContext);
  if (!state) throw new Error('useStartChallenge requires a ChallengeProvider');
  return state.startChallenge;
}

export function useChallenge(): Challenge {
  const challenge = use(ChallengeContext)?.challenge;
  if (!challenge) throw new Error('useChallenge requires a started challenge');
  return challenge;
}
