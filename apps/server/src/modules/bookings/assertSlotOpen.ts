import { MINUTE_MS } from '@eightcount/domain/durations';
import { getSlotStatus, isOverlapping, type Schedule } from '@eightcount/domain/slots';
import { ApiError } from '../../ApiError.ts';
import type { Transaction } from '../../db/database.ts';
import { selectBookedRanges } from './classSchedule.ts';

interface SlotClaim {
  dancerId: string;
  startUtc: Date;
  ignoredBookingId?: string;
}

/** Checks that the slot is open and the dancer is free. The caller holds both participants' row locks. */
export async function assertSlotOpen(
  transaction: Transaction,
  schedule: Schedule,
  { dancerId, startUtc, ignoredBookingId }: SlotClaim,
  now: Date,
): Promise<void> {
  const subject = `startUtc ${startUtc.toISOString()}`;
  const status = getSlotStatus(schedule, startUtc, now);
  if (status === 'taken') throw new ApiError('slot_taken', `${subject} overlaps a booking of the instructor`);
  if (status === 'unavailable')
    throw new ApiError('slot_unavailable', `${subject} is not a slot of the class`);

  const scope = { from: startUtc, to: startUtc, ignoredBookingId };
  const { bookedRanges } = await transaction
    .selectNoFrom(selectBookedRanges(dancerId, scope).as('bookedRanges'))
    .executeTakeFirstOrThrow();
  const slot = { startMs: startUtc.getTime(), endMs: startUtc.getTime() + schedule.durationMin * MINUTE_MS };
  if (bookedRanges.some((range) => isOverlapping(range, slot))) {
    throw new ApiError('schedule_conflict', `${subject} overlaps a booking of the dancer`);
  }
}
