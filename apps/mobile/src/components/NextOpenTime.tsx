import { DAY_MS, HOUR_MS } from '@eightcount/domain/durations';
import { formatWeekdayTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { useNow } from '../data/clock';
import { useIsOnline } from '../data/connectivity';
import { useLocale } from '../data/locale';
import { formatDayMonthTime } from '../format/dates';
import { SecondaryText, Strong } from '../ui/Text';

/** Beyond this, a weekday could be read as today's. */
const MAX_WEEKDAY_DISTANCE_MS = 6 * DAY_MS;

interface NextOpenTimeProps {
  nextStartUtc: string | null;
  isEmphasized?: boolean;
}

/** A class's earliest open time in the reader's zone, or why none is shown. */
export function NextOpenTime({ nextStartUtc, isEmphasized = false }: NextOpenTimeProps): ReactNode {
  const locale = useLocale();
  const now = useNow(HOUR_MS);
  const isOnline = useIsOnline();
  if (!isOnline) return <SecondaryText>Connect to see open times</SecondaryText>;
  if (!nextStartUtc) return <SecondaryText>No open times right now</SecondaryText>;

  const start = new Date(nextStartUtc);
  const distanceMs = start.getTime() - now.getTime();
  // A cached class can be days old.
  if (distanceMs < 0) return <SecondaryText>See the calendar for times</SecondaryText>;

  const time =
    distanceMs < MAX_WEEKDAY_DISTANCE_MS
      ? formatWeekdayTime(start, locale)
      : formatDayMonthTime(start, locale);
  return <SecondaryText>Next: {isEmphasized ? <Strong>{time}</Strong> : time} your time</SecondaryText>;
}
