import type { MomentZone } from 'moment-timezone';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import { DAY_MS, MINUTE_MS } from './durations.ts';
import { fromEpochDay, getWeekday, type LocalDate } from './localDates.ts';

export interface LocalDateTime {
  date: LocalDate;
  weekday: number;
  minuteOfDay: number;
}

const timeZoneNameSet = new Set(moment.tz.names());
/** `moment.tz.zone` normalizes the name on each call, which takes longer than reading an offset. */
const zonesByName = new Map<string, MomentZone>();

export function isTimeZone(name: string): boolean {
  return timeZoneNameSet.has(name);
}

/** Returns the zones that countries use, without superseded names and fixed offsets such as `Etc/GMT+5`. */
export function listCityTimeZones(): string[] {
  return [...new Set(moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country)))];
}

function getZone(timeZone: string): MomentZone {
  const knownZone = zonesByName.get(timeZone);
  if (knownZone) return knownZone;

  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new RangeError(`timeZone ${timeZone} is not an IANA time zone`);
  zonesByName.set(timeZone, zone);
  return zone;
}

/** Returns the offset of `timeZone` from UTC at `instantMs`: positive east of Greenwich. */
export function getUtcOffsetMin(instantMs: number, timeZone: string): number {
  // moment's offsets are positive west of Greenwich. Subtraction avoids the -0 that negation gives for UTC.
  return 0 - getZone(timeZone).utcOffset(instantMs);
}

function toWallClockMs(instantMs: number, timeZone: string): number {
  return instantMs + getUtcOffsetMin(instantMs, timeZone) * MINUTE_MS;
}

export function getLocalEpochDay(instantMs: number, timeZone: string): number {
  return Math.floor(toWallClockMs(instantMs, timeZone) / DAY_MS);
}

export function toLocalDateTime(instant: Date, timeZone: string): LocalDateTime {
  const wallClockMs = toWallClockMs(instant.getTime(), timeZone);
  const epochDay = Math.floor(wallClockMs / DAY_MS);
  return {
    date: fromEpochDay(epochDay),
    weekday: getWeekday(epochDay),
    minuteOfDay: Math.floor((wallClockMs - epochDay * DAY_MS) / MINUTE_MS),
  };
}

/** Converts a wall-clock time to an instant. A skipped time moves forward; a repeated time takes the first. */
export function toInstantMs(epochDay: number, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  const withEarlierOffsetMs = wallClockMs - getUtcOffsetMin(wallClockMs - DAY_MS, timeZone) * MINUTE_MS;
  if (toWallClockMs(withEarlierOffsetMs, timeZone) === wallClockMs) return withEarlierOffsetMs;

  const withLaterOffsetMs = wallClockMs - getUtcOffsetMin(wallClockMs + DAY_MS, timeZone) * MINUTE_MS;
  const isSkipped = toWallClockMs(withLaterOffsetMs, timeZone) !== wallClockMs;
  return isSkipped ? withEarlierOffsetMs : withLaterOffsetMs;
}
