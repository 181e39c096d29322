import { DAY_MS, MINUTE_MS } from '@eightcount/domain/durations';
import { fromEpochDay, fromMinuteOfDay } from '@eightcount/domain/localDates';

const TIME_SUFFIXES = Array.from(
  { length: DAY_MS / MINUTE_MS },
  (_, minuteOfDay) => `T${fromMinuteOfDay(minuteOfDay)}:00.000Z`,
);

/** Grows by one entry for each date on which a slot or a booking lies. */
const datesByEpochDay = new Map<number, string>();

/** Returns what `Date.prototype.toISOString` returns, many times faster for an instant on a whole minute. */
export function formatInstant(instantMs: number): string {
  const epochDay = Math.floor(instantMs / DAY_MS);
  const timeSuffix =
    instantMs % MINUTE_MS === 0 && TIME_SUFFIXES[(instantMs - epochDay * DAY_MS) / MINUTE_MS];
  if (!timeSuffix) return new Date(instantMs).toISOString();

  if (!datesByEpochDay.has(epochDay)) datesByEpochDay.set(epochDay, fromEpochDay(epochDay));
  return `${datesByEpochDay.get(epochDay)}${timeSuffix}`;
}
