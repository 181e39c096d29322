import { MINUTE_MS, SECOND_MS } from '@eightcount/domain/durations';
import type { LocalDate } from '@eightcount/domain/localDates';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useLocale } from './locale';
import { useServices } from './services';

/** Returns the server's time, rounded down to a multiple of `resolutionMs`, and re-renders when that changes. */
export function useNow(resolutionMs: number = MINUTE_MS): Date {
  const { clockStore } = useServices();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, SECOND_MS);
      const unsubscribe = clockStore.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [clockStore],
  );
  const nowMs = useSyncExternalStore(
    subscribe,
    () => Math.floor((Date.now() + clockStore.getState().offsetMs) / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(nowMs), [nowMs]);
}

/** Returns the current date in `timeZone`, or else in the device's zone. */
export function useToday(timeZone?: string): LocalDate {
  const deviceTimeZone = useLocale().timeZone;
  // Midnight falls on a quarter of an hour in every zone.
  return toLocalDateTime(useNow(15 * MINUTE_MS), timeZone ?? deviceTimeZone).date;
}
