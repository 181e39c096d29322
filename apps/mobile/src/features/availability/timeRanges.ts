import { fromMinuteOfDay, toMinuteOfDay } from '@eightcount/domain/localDates';
import type { LocalTimeRange } from '@eightcount/domain/slots';

export type Boundary = keyof LocalTimeRange;

const DAY_MIN = 24 * 60;
const DEFAULT_START_MIN = 18 * 60;
const DEFAULT_LENGTH_MIN = 2 * 60;
const MORNING_START_MIN = 10 * 60;
const GAP_MIN = 60;

function createTimeRange(startMin: number, lengthMin: number): LocalTimeRange {
  return {
    startLocal: fromMinuteOfDay(startMin),
    endLocal: fromMinuteOfDay(Math.min(startMin + lengthMin, DAY_MIN)),
  };
}

/** Moves one boundary of `range`. A start that reaches the end pushes the end ahead of it. */
export function moveBoundary(range: LocalTimeRange, boundary: Boundary, minuteOfDay: number): LocalTimeRange {
  if (boundary === 'startLocal' && minuteOfDay >= toMinuteOfDay(range.endLocal)) {
    return createTimeRange(minuteOfDay, DEFAULT_LENGTH_MIN);
  }
  return { ...range, [boundary]: fromMinuteOfDay(Math.min(minuteOfDay, DAY_MIN)) };
}

/** Returns the initial times of a new window: after the day's last window if that fits, else in the morning. */
export function suggestTimeRange(lastRange: LocalTimeRange | undefined): LocalTimeRange {
  const startMin = lastRange ? toMinuteOfDay(lastRange.endLocal) + GAP_MIN : DEFAULT_START_MIN;
  return createTimeRange(
    startMin + DEFAULT_LENGTH_MIN <= DAY_MIN ? startMin : MORNING_START_MIN,
    DEFAULT_LENGTH_MIN,
  );
}
