import type { Booking } from '@eightcount/contracts/bookings';
import type { Dependencies } from '../../dependencies.ts';
import { getParticipantRole } from './access.ts';
import { publishAndGetBooking } from './getBooking.ts';
import { lockBooking } from './queries.ts';
import { recordBookingEvent } from './recordBookingEvent.ts';
import {
  assertReschedulePending,
  closePendingReschedule,
  getReschedule,
  type RescheduleInput,
} from './rescheduleQueries.ts';

/** Rejects the other party's proposal, or withdraws the actor's own. */
export async function rejectReschedule(dependencies: Dependencies, input: RescheduleInput): Promise<Booking> {
  const { actorId } = input;
  const reschedule = await getReschedule(dependencies.database, input);
  const { bookingId, newStartUtc } = reschedule;

  await dependencies.database.transaction().execute(async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    await assertReschedulePending(transaction, reschedule);

    await closePendingReschedule(transaction, bookingId, 'rejected');
    await recordBookingEvent(dependencies, transaction, booking, {
      type: reschedule.proposedBy === actorId ? 'withdrawReschedule' : 'rejectReschedule',
      actorRole: getParticipantRole(booking, actorId),
      newStartUtc,
    });
  });
  return publishAndGetBooking(dependencies, { actorId, bookingId });
}
