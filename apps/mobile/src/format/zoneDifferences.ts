import { getLocalEpochDay, getUtcOffsetMin } from '@eightcount/domain/timeZones';
import { formatCount } from './counts';

/** `6 hours behind you`, or null if both zones show the same time at `instant`. */
export function formatZoneDifference(instant: Date, timeZone: string, readerTimeZone: string): string | null {
  const differenceMin =
    getUtcOffsetMin(instant.getTime(), timeZone) - getUtcOffsetMin(instant.getTime(), readerTimeZone);
  if (differenceMin === 0) return null;

  const hours = Math.floor(Math.abs(differenceMin) / 60);
  const minutes = Math.abs(differenceMin) % 60;
  const amount = [hours > 0 && formatCount(hours, 'hour'), minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
  return `${amount} ${differenceMin < 0 ? 'behind' : 'ahead of'} you`;
}

/** Returns by how many days the date of `instant` in `timeZone` is after its date in `baseTimeZone`. */
export function getDayDifference(instant: Date, timeZone: string, baseTimeZone: string): number {
  return getLocalEpochDay(instant.getTime(), timeZone) - getLocalEpochDay(instant.getTime(), baseTimeZone);
}
