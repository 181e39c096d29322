import { formatCity, formatWeekday } from '@eightcount/domain/timeLabels';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { useLocale } from '../data/locale';
import { formatDayPeriod } from '../format/dayPeriods';
import { formatZoneDifference, getDayDifference } from '../format/zoneDifferences';
import { Notice } from '../ui/Notice';

/** `Monday evening there is Tuesday in Berlin.` */
function formatDateChange(instant: Date, timeZone: string, readerTimeZone: string): string {
  const { date, minuteOfDay } = toLocalDateTime(instant, timeZone);
  const readerWeekday = formatWeekday(toLocalDateTime(instant, readerTimeZone).date);
  return `${formatWeekday(date)} ${formatDayPeriod(minuteOfDay).toLowerCase()} there is ${readerWeekday} in ${formatCity(readerTimeZone)}.`;
}

/** Warns about the time difference between `timeZone` and the reader's zone on the day of `instants`. */
export function ZoneNotice({ instants, timeZone }: { instants: Date[]; timeZone: string }): ReactNode {
  const readerTimeZone = useLocale().timeZone;
  const difference = instants[0] && formatZoneDifference(instants[0], timeZone, readerTimeZone);
  if (!difference) return null;

  const instantOnOtherDate = instants.find(
    (instant) => getDayDifference(instant, readerTimeZone, timeZone) !== 0,
  );
  return (
    <Notice
      tone="warning"
      icon={Globe}
      title={`${formatCity(timeZone)} is ${difference}.`}
      detail={instantOnOtherDate && formatDateChange(instantOnOtherDate, timeZone, readerTimeZone)}
    />
  );
}
