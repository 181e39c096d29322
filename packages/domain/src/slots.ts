import { listWeekdayRules } from './availabilityRules.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.ts';
import { getWeekday, toEpochDay, toMinuteOfDay, type LocalDate, type LocalTime } from './localDates.ts';
import { getLocalEpochDay, toInstantMs, toLocalDateTime } from './timeZones.ts';

export const MIN_BOOKING_NOTICE_MS = 12 * HOUR_MS;
export const BOOKING_HORIZON_MS = 90 * DAY_MS;

/** A half-open interval of epoch milliseconds. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export interface LocalTimeRange {
  startLocal: LocalTime;
  endLocal: LocalTime;
}

export interface AvailabilityRule extends LocalTimeRange {
  weekday: number;
}

/** A blackout of a whole date runs from `00:00` to `24:00`. */
export interface Blackout extends LocalTimeRange {
  date: LocalDate;
}

/** Everything that determines the open slots of one class. */
export interface Schedule {
  timeZone: string;
  durationMin: number;
  bufferMin: number;
  rules: readonly AvailabilityRule[];
  blackouts: readonly Blackout[];
  /** The instructor's requested and confirmed bookings, in either role. */
  bookedRanges: readonly TimeRange[];
}

export type SlotStatus = 'open' | 'taken' | 'unavailable';

export function isOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

export function toTimeRange(epochDay: number, range: LocalTimeRange, timeZone: string): TimeRange {
  return {
    startMs: toInstantMs(epochDay, toMinuteOfDay(range.startLocal), timeZone),
    endMs: toInstantMs(epochDay, toMinuteOfDay(range.endLocal), timeZone),
  };
}

function listExcludedRanges({ blackouts, bookedRanges, bufferMin, timeZone }: Schedule): TimeRange[] {
  const bufferMs = bufferMin * MINUTE_MS;
  return [
    ...blackouts.map((blackout) => toTimeRange(toEpochDay(blackout.date), blackout, timeZone)),
    ...bookedRanges.map(({ startMs, endMs }) => ({ startMs: startMs - bufferMs, endMs: endMs + bufferMs })),
  ];
}

/** Returns the slots that the weekly rules yield on one day, in order, whether open or not. */
function listDaySlots(schedule: Schedule, epochDay: number): TimeRange[] {
  const durationMs = schedule.durationMin * MINUTE_MS;
  const stepMs = durationMs + schedule.bufferMin * MINUTE_MS;
  const dayEndMs = toInstantMs(epochDay + 1, 0, schedule.timeZone);

  const slots: TimeRange[] = [];
  let previousEndMs = -Infinity;
  for (const rule of listWeekdayRules(schedule.rules, getWeekday(epochDay))) {
    const window = toTimeRange(epochDay, rule, schedule.timeZone);
    for (let startMs = window.startMs; startMs + durationMs <= window.endMs; startMs += stepMs) {
      // A boundary in a skipped hour moves forward, possibly into the next window or the next date.
      if (startMs < previousEndMs || startMs + durationMs > dayEndMs) continue;
      previousEndMs = startMs + durationMs;
      slots.push({ startMs, endMs: previousEndMs });
    }
  }
  return slots;
}

/** Yields the open slots on the epoch days `fromDay` to `toDay` (inclusive, in the teaching zone), in order. */
function* generateOpenSlots(
  schedule: Schedule,
  fromDay: number,
  toDay: number,
  now: Date,
): Generator<TimeRange> {
  const earliestStartMs = now.getTime() + MIN_BOOKING_NOTICE_MS;
  const latestStartMs = now.getTime() + BOOKING_HORIZON_MS;
  const firstDay = Math.max(fromDay, getLocalEpochDay(earliestStartMs, schedule.timeZone));
  const lastDay = Math.min(toDay, getLocalEpochDay(latestStartMs, schedule.timeZone));
  const excludedRanges = listExcludedRanges(schedule);

  for (let epochDay = firstDay; epochDay <= lastDay; epochDay++) {
    for (const slot of listDaySlots(schedule, epochDay)) {
      const isBookable = slot.startMs >= earliestStartMs && slot.startMs <= latestStartMs;
      if (isBookable && !excludedRanges.some((range) => isOverlapping(range, slot))) yield slot;
    }
  }
}

/** Returns the open slots on the dates `from` to `to` (inclusive, in the teaching zone), in order. */
export function listOpenSlots(schedule: Schedule, from: LocalDate, to: LocalDate, now: Date): TimeRange[] {
  return [...generateOpenSlots(schedule, toEpochDay(from), toEpochDay(to), now)];
}

/** Returns the earliest open slots, at most `maxSlotCount`. */
export function listNextOpenSlots(schedule: Schedule, maxSlotCount: number, now: Date): TimeRange[] {
  const slots: TimeRange[] = [];
  for (const slot of generateOpenSlots(schedule, -Infinity, Infinity, now)) {
    if (slots.length === maxSlotCount) break;
    slots.push(slot);
  }
  return slots;
}

/** Returns `taken` if only a booking keeps `startUtc` from being open, `unavailable` for any other cause. */
export function getSlotStatus(schedule: Schedule, startUtc: Date, now: Date): SlotStatus {
  const { date } = toLocalDateTime(startUtc, schedule.timeZone);
  const isOpenIn = (candidate: Schedule): boolean =>
    listOpenSlots(candidate, date, date, now).some((slot) => slot.startMs === startUtc.getTime());

  if (isOpenIn(schedule)) return 'open';
  return isOpenIn({ ...schedule, bookedRanges: [] }) ? 'taken' : 'unavailable';
}
