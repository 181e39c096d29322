import type { Booking } from '@eightcount/contracts/bookings';
import { addMs, MINUTE_MS } from '@eightcount/domain/durations';
import { ApiError } from '../../ApiError.ts';
import type { Dependencies } from '../../dependencies.ts';
import { lockUsers } from '../users/queries.ts';
import { assertActionAllowed, getParticipantRole } from './access.ts';
import { changeSettledBooking } from './changeSettledBooking.ts';
import { publishAndGetBooking } from './getBooking.ts';
import { getDurationMin, updateBooking } from './queries.ts';
import { recordBookingEvent } from './recordBookingEvent.ts';
import {
  assertReschedulePending,
  closePendingReschedule,
  getReschedule,
  type RescheduleInput,
} from './rescheduleQueries.ts';
import { assertRescheduleSlotOpen } from './rescheduleSlots.ts';

export async function acceptReschedule(dependencies: Dependencies, input: RescheduleInput): Promise<Booking> {
  const { actorId } = input;
  const reschedule = await getReschedule(dependencies.database, input);
  const { bookingId, newStartUtc } = reschedule;
  if (reschedule.proposedBy === actorId) {
    throw new ApiError('forbidden', `Reschedule ${reschedule.id} cannot be accepted by its proposer`);
  }

  await changeSettledBooking(dependencies, bookingId, async (transaction, booking) => {
    await lockUsers(transaction, [booking.dancerId, booking.instructorId]);
    const now = dependencies.clock.now();
    const actorRole = getParticipantRole(booking, actorId);
    await assertReschedulePending(transaction, reschedule);
    // Acceptance has the conditions of a proposal, apart from this one being pending.
    assertActionAllowed({ ...booking, hasPendingReschedule: false }, 'reschedule', actorRole, now);
    await assertRescheduleSlotOpen(transaction, booking, newStartUtc, now);

    await closePendingReschedule(transaction, bookingId, 'accepted');
    await updateBooking(transaction, bookingId, {
      startUtc: newStartUtc,
      endUtc: addMs(newStartUtc, getDurationMin(booking) * MINUTE_MS),
      rescheduleCount: booking.rescheduleCount + 1,
    });
    await recordBookingEvent(dependencies, transaction, booking, {
      type: 'acceptReschedule',
      actorRole,
      newStartUtc,
    });
  });
  return publishAndGetBooking(dependencies, { actorId, bookingId });
}
