import { getCompletesAt } from './bookingDeadlines.ts';
import type { BookingState } from './bookingTransitions.ts';
import { addMs, MINUTE_MS } from './durations.ts';
import type { Role } from './roles.ts';

export const NO_SHOW_WINDOW_MIN = 15;
const MIN_SHARED_DURATION_MS = 10 * MINUTE_MS;
const CALL_GRACE_PERIOD_MS = 5 * MINUTE_MS;

/** One uninterrupted period in which one party is in the call. `leftAt` is null while it lasts. */
export interface Attendance {
  role: Role;
  joinedAt: Date;
  leftAt: Date | null;
}

type BookingTiming = Pick<BookingState, 'status' | 'startUtc' | 'endUtc'>;

interface Interval {
  start: Date;
  end: Date;
}

/** Returns the instant at which a call that is still running at `endUtc` is closed. */
export function getCallEndsAt(endUtc: Date): Date {
  return addMs(endUtc, CALL_GRACE_PERIOD_MS);
}

function getNoShowWindow(startUtc: Date): Interval {
  return { start: startUtc, end: addMs(startUtc, NO_SHOW_WINDOW_MIN * MINUTE_MS) };
}

function getOverlapMs(...intervals: Interval[]): number {
  const startMs = Math.max(...intervals.map(({ start }) => start.getTime()));
  const endMs = Math.min(...intervals.map(({ end }) => end.getTime()));
  return Math.max(0, endMs - startMs);
}

function listIntervals(attendances: Attendance[], role: Role, now: Date): Interval[] {
  return attendances
    .filter((attendance) => attendance.role === role)
    .map(({ joinedAt, leftAt }) => ({ start: joinedAt, end: leftAt ?? now }));
}

/** Returns whether the status and the time allow a no-show claim, whatever the attendance. */
export function isNoShowClaimPeriod({ status, startUtc, endUtc }: BookingTiming, now: Date): boolean {
  return status === 'confirmed' && now >= getNoShowWindow(startUtc).end && now < getCompletesAt(endUtc);
}

/** Returns whether the dancer may claim a full refund because the instructor did not attend. */
export function isNoShowClaimable(booking: BookingTiming, attendances: Attendance[], now: Date): boolean {
  if (!isNoShowClaimPeriod(booking, now)) return false;

  const noShowWindow = getNoShowWindow(booking.startUtc);
  const dancerIntervals = listIntervals(attendances, 'dancer', now);
  const instructorIntervals = listIntervals(attendances, 'instructor', now);
  const isInWindow = (interval: Interval): boolean => getOverlapMs(interval, noShowWindow) > 0;
  if (!dancerIntervals.some(isInWindow) || instructorIntervals.some(isInWindow)) return false;

  const sinceWindow = { start: noShowWindow.end, end: now };
  let sharedDurationMs = 0;
  for (const dancerInterval of dancerIntervals) {
    for (const instructorInterval of instructorIntervals) {
      sharedDurationMs += getOverlapMs(dancerInterval, instructorInterval, sinceWindow);
    }
  }
  return sharedDurationMs < MIN_SHARED_DURATION_MS;
}
