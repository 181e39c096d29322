import type { EnterFrame } from '@eightcount/contracts/signaling';
import type { Dependencies } from '../../dependencies.ts';
import { startAttendance } from '../bookings/attendances.ts';
import { lockBooking } from '../bookings/queries.ts';
import type { Participant } from './joinTokens.ts';
import { findCallMember, saveCallMember } from './queries.ts';
import { assertCanJoin } from './roomRules.ts';

/**
 * Makes the client its party's only device in the call, and returns the id of its attendance.
 * Returns undefined for a reconnecting client that another device has replaced.
 */
export function enterCall(
  { database, clock }: Dependencies,
  participant: Participant,
  { clientId, isReconnect }: EnterFrame,
): Promise<string | undefined> {
  const { bookingId, role, sessionId } = participant;
  return database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    const member = await findCallMember(transaction, bookingId, role);
    if (isReconnect && member?.clientId !== clientId) return undefined;
    await assertCanJoin(transaction, booking, participant, clock.now());

    const attendanceId = await startAttendance(transaction, participant, clock.now());
    await saveCallMember(transaction, { bookingId, role, sessionId, clientId, attendanceId });
    return attendanceId;
  });
}
