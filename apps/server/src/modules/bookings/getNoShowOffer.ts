import type { NoShowOffer } from '@eightcount/contracts/video';
import { isNoShowClaimable } from '@eightcount/domain/attendance';
import type { Dependencies } from '../../dependencies.ts';
import { getBookingAsParticipant, type BookingInput } from './access.ts';
import { listAttendances } from './attendances.ts';

export async function getNoShowOffer(
  { database, clock }: Dependencies,
  input: BookingInput,
): Promise<NoShowOffer> {
  const { booking, role } = await getBookingAsParticipant(database, input);
  if (role !== 'dancer') return { isClaimable: false };

  const attendances = await listAttendances(database, booking.id);
  return { isClaimable: isNoShowClaimable(booking, attendances, clock.now()) };
}
