import { MINUTE_MS } from '@eightcount/domain/durations';
import { getSlotStatus, isOverlapping, type Schedule, type TimeRange } from '@eightcount/domain/slots';
import { ApiError } from '../../ApiError.ts';

/** Checks that the slot at `startUtc` is open in `schedule` and overlaps none of the dancer's bookings. */
export function assertSlotOpen(
  schedule: Schedule,
  dancerRanges: TimeRange[],
  startUtc: Date,
  now: Date,
): void {
  const subject = `startUtc ${startUtc.toISOString()}`;
  const status = getSlotStatus(schedule, startUtc, now);
  if (status === 'taken') throw new ApiError('slot_taken', `${subject} overlaps a booking of the instructor`);
  if (status === 'unavailable') {
    throw new ApiError('slot_unavailable', `${subject} is not a slot of the class`);
  }

  const slot = { startMs: startUtc.getTime(), endMs: startUtc.getTime() + schedule.durationMin * MINUTE_MS };
  if (dancerRanges.some((range) => isOverlapping(range, slot))) {
    throw new ApiError('schedule_conflict', `${subject} overlaps a booking of the dancer`);
  }
}
