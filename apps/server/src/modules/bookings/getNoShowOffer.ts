import type { NoShowOffer } from '@eightcount/contracts/video';
import { isNoShowClaimable } from '@eightcount/domain/attendance';
import type { Dependencies } from '../../dependencies.ts';
import { getParticipantRole, type BookingInput } from './access.ts';
import { listAttendances } from './attendances.ts';
import { getBookingRow } from './queries.ts';

export async function getNoShowOffer(
  { database, clock }: Dependencies,
  { actorId, bookingId }: BookingInput,
): Promise<NoShowOffer> {
  const booking = await getBookingRow(database, bookingId);
  if (getParticipantRole(booking, actorId) !== 'dancer') return { isClaimable: false };

  const attendances = await listAttendances(database, bookingId);
  return { isClaimable: isNoShowClaimable(booking, attendances, clock.now()) };
}
