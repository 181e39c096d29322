import type { JoinCredentials } from '@eightcount/contracts/video';
import { getCallEndsAt } from '@eightcount/domain/attendance';
import type { Dependencies } from '../../dependencies.ts';
import { getParticipantRole, type BookingInput } from '../bookings/access.ts';
import { getBookingRow } from '../bookings/queries.ts';
import { createIceServers } from './iceServers.ts';
import { signJoinToken } from './joinTokens.ts';
import { assertCanJoin } from './roomRules.ts';

export async function joinLesson(
  dependencies: Dependencies,
  { actorId, sessionId, bookingId }: BookingInput & { sessionId: string },
): Promise<JoinCredentials> {
  const { database, clock, settings } = dependencies;
  const booking = await getBookingRow(database, bookingId);
  const participant = { bookingId, userId: actorId, sessionId, role: getParticipantRole(booking, actorId) };
  await assertCanJoin(database, booking, participant, clock.now());

  return {
    joinToken: signJoinToken(dependencies, participant),
    iceServers: createIceServers(settings, actorId, getCallEndsAt(booking.endUtc)),
  };
}
