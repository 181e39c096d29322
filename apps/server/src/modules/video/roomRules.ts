import type { RoomCloseReason } from '@eightcount/contracts/signaling';
import { getCallEndsAt } from '@eightcount/domain/attendance';
import type { Database } from '../../db/database.ts';
import { assertActionAllowed } from '../bookings/access.ts';
import type { BookingRow } from '../bookings/queries.ts';
import type { Participant } from './joinTokens.ts';
import { findCallMember } from './queries.ts';

export function findCloseReason(booking: BookingRow, now: Date): RoomCloseReason | undefined {
  if (booking.status === 'cancelled') return 'cancelled';
  return now >= getCallEndsAt(booking.endUtc) ? 'ended' : undefined;
}

/** Requires the join window, except of a device that is in the call: it may reconnect until the room closes. */
export async function assertCanJoin(
  database: Database,
  booking: BookingRow,
  { role, sessionId }: Participant,
  now: Date,
): Promise<void> {
  const member = await findCallMember(database, booking.id, role);
  if (member?.sessionId === sessionId && !findCloseReason(booking, now)) return;
  assertActionAllowed(booking, 'join', role, now);
}
