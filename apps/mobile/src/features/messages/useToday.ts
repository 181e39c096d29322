import { MINUTE_MS } from '@eightcount/domain/durations';
import type { LocalDate } from '@eightcount/domain/localDates';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';

/** Midnight falls on a quarter of an hour in every zone. */
const RESOLUTION_MS = 15 * MINUTE_MS;

/** Returns the current date in the device's zone. */
export function useToday(): LocalDate {
  return toLocalDateTime(useNow(RESOLUTION_MS), useLocale().timeZone).date;
}
