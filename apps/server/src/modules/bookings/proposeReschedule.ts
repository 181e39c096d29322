import type { Reschedule } from '@eightcount/contracts/bookings';
import { getProposalDeadline } from '@eightcount/domain/bookingDeadlines';
import type { Dependencies } from '../../dependencies.ts';
import { assertActionAllowed, getBookingAsParticipant, type BookingInput } from './access.ts';
import { changeSettledBooking } from './changeSettledBooking.ts';
import { expireOverdueReschedule } from './expireReschedules.ts';
import { publishBookingChanged } from './publishBookingChanged.ts';
import { recordBookingEvent } from './recordBookingEvent.ts';
import { assertRescheduleSlotOpen } from './rescheduleSlots.ts';

/** A proposal reserves nothing, so it takes no lock on the participants. */
export async function proposeReschedule(
  dependencies: Dependencies,
  input: BookingInput & { newStartUtc: string },
): Promise<Reschedule> {
  const { actorId: proposedBy, bookingId } = input;
  const newStartUtc = new Date(input.newStartUtc);
  const { booking, role } = await getBookingAsParticipant(dependencies.database, input);
  if (booking.hasPendingReschedule) await expireOverdueReschedule(dependencies, bookingId);

  const { id } = await changeSettledBooking(dependencies, bookingId, async (transaction, lockedBooking) => {
    const now = dependencies.clock.now();
    assertActionAllowed(lockedBooking, 'reschedule', role, now);
    await assertRescheduleSlotOpen(transaction, lockedBooking, newStartUtc, now);

    const deadline = getProposalDeadline(lockedBooking.startUtc, newStartUtc);
    const reschedule = await transaction
      .insertInto('reschedules')
      .values({ bookingId, proposedBy, newStartUtc, deadline, status: 'pending' })
      .returning('id')
      .executeTakeFirstOrThrow();
    await recordBookingEvent(dependencies, transaction, booking, {
      type: 'proposeReschedule',
      actorRole: role,
      newStartUtc,
    });
    return reschedule;
  });
  await publishBookingChanged(dependencies.pubSub, booking);
  return { id, bookingId, proposedBy, newStartUtc: newStartUtc.toISOString(), status: 'pending' };
}
