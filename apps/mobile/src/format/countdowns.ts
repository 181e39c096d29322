import { MINUTE_MS } from '@eightcount/domain/durations';
import { formatCount } from './counts';

/** Formats the time from `now` to `deadline` in at most two units: `6 days 7 h`, `5 h 12 min`, `7 min`. */
export function formatCountdown(deadline: Date, now: Date): string {
  const totalMinutes = Math.max(0, Math.ceil((deadline.getTime() - now.getTime()) / MINUTE_MS));
  const days = Math.floor(totalMinutes / (24 * 60));
  const hours = Math.floor(totalMinutes / 60) % 24;
  const minutes = totalMinutes % 60;

  if (days > 0) return hours > 0 ? `${formatCount(days, 'day')} ${hours} h` : formatCount(days, 'day');
  if (hours > 0) return minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
  return `${minutes} min`;
}
