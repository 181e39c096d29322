import { DAY_MS, MINUTE_MS, SECOND_MS } from '@eightcount/domain/durations';
import { fromEpochDay, fromMinuteOfDay } from '@eightcount/domain/localDates';

const MINUTE_PARTS = Array.from(
  { length: DAY_MS / MINUTE_MS },
  (_, minute) => `T${fromMinuteOfDay(minute)}:`,
);

/** Grows by one entry for each date that a response has contained. */
const datesByEpochDay = new Map<number, string>();

function formatSeconds(msOfMinute: number): string {
  if (msOfMinute === 0) return '00.000Z';
  const seconds = String(Math.floor(msOfMinute / SECOND_MS)).padStart(2, '0');
  return `${seconds}.${String(msOfMinute % SECOND_MS).padStart(3, '0')}Z`;
}

/** Returns what `Date.prototype.toISOString` returns, several times faster. For the lists that hold many instants. */
export function formatInstant(instant: Date | number): string {
  const instantMs = instant.valueOf();
  const epochDay = Math.floor(instantMs / DAY_MS);
  if (!datesByEpochDay.has(epochDay)) datesByEpochDay.set(epochDay, fromEpochDay(epochDay));

  const msOfDay = instantMs - epochDay * DAY_MS;
  const minutePart = MINUTE_PARTS[Math.floor(msOfDay / MINUTE_MS)];
  return `${datesByEpochDay.get(epochDay)}${minutePart}${formatSeconds(msOfDay % MINUTE_MS)}`;
}
