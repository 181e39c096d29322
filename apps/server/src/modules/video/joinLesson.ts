import type { JoinCredentials } from '@eightcount/contracts/video';
import { getCallEndsAt } from '@eightcount/domain/attendance';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingAsParticipant, type BookingInput } from '../bookings/access.ts';
import { createIceServers } from './iceServers.ts';
import { signJoinToken } from './joinTokens.ts';
import { assertCanJoin } from './roomRules.ts';

export async function joinLesson(
  dependencies: Dependencies,
  { actorId, sessionId, bookingId }: BookingInput & { sessionId: string },
): Promise<JoinCredentials> {
  const { database, clock, settings } = dependencies;
  const { booking, role } = await getBookingAsParticipant(database, { actorId, bookingId });
  const participant = { bookingId, userId: actorId, sessionId, role };
  await assertCanJoin(database, booking, participant, clock.now());

  return {
    joinToken: signJoinToken(dependencies, participant),
    iceServers: createIceServers(settings, actorId, getCallEndsAt(booking.endUtc)),
  };
}
