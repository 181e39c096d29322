import { JOIN_TOKEN_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import type { Role } from '@eightcount/domain/roles';
import { throwNotFound } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createTokenVerifier, signToken } from '../../signedTokens.ts';

/** One party of a booking on one device: the claims of a join token. */
export type Participant = {
  bookingId: string;
  userId: string;
  sessionId: string;
  role: Role;
};

export function signJoinToken(dependencies: Dependencies, participant: Participant): string {
  return signToken(dependencies, 'join', participant, JOIN_TOKEN_LIFETIME_MS);
}

export function verifyJoinToken(
  dependencies: Dependencies,
  joinToken: string,
  bookingId: string,
): Participant {
  const participant = createTokenVerifier<Participant>(dependencies, 'join')(joinToken);
  return participant.bookingId === bookingId ? participant : throwNotFound('Booking', bookingId);
}
