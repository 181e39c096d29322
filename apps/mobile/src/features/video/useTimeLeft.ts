import type { Booking } from '@eightcount/contracts/bookings';
import { getCallEndsAt } from '@eightcount/domain/attendance';
import { MINUTE_MS } from '@eightcount/domain/durations';
import { useNow } from '../../data/clock';
import type { ColorName } from '../../ui/theme/colors';

interface TimeLeft {
  minuteCount: number;
  /** Completes "42 min …". */
  suffix: string;
  color: ColorName;
}

/** Counts down to the lesson's start, then to its end, then to the moment when the room closes. */
export function useTimeLeft(booking: Booking): TimeLeft {
  const now = useNow();
  const startUtc = new Date(booking.startUtc);
  const endUtc = new Date(booking.endUtc);
  const countMinutesUntil = (instant: Date): number =>
    Math.ceil((instant.getTime() - now.getTime()) / MINUTE_MS);

  if (now < startUtc)
    return { minuteCount: countMinutesUntil(startUtc), suffix: 'to start', color: 'textPrimary' };
  if (now < endUtc) return { minuteCount: countMinutesUntil(endUtc), suffix: 'left', color: 'textPrimary' };
  return { minuteCount: countMinutesUntil(getCallEndsAt(endUtc)), suffix: 'to finish', color: 'warning' };
}
