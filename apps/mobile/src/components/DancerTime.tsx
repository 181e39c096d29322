import { formatCity, formatTime, formatWeekdayTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { useLocale } from '../data/locale';
import { getDayDifference } from '../format/zoneDifferences';
import { SecondaryText, Strong } from '../ui/Text';
import type { ColorName } from '../ui/theme/colors';

interface DancerTimeProps {
  instant: Date;
  teachingTimeZone: string;
  /** Given when the instructor is the reader. Without it the line shows "your time". */
  dancerTimeZone?: string;
  color?: ColorName;
}

/** The dancer's time under a time in the teaching zone. It warns, with the weekday, when the date differs. */
export function DancerTime({ instant, teachingTimeZone, dancerTimeZone, color }: DancerTimeProps): ReactNode {
  const locale = useLocale();
  const format = { ...locale, timeZone: dancerTimeZone ?? locale.timeZone };
  const zoneLabel = dancerTimeZone ? formatCity(dancerTimeZone) : 'your time';
  if (getDayDifference(instant, format.timeZone, teachingTimeZone) === 0) {
    return (
      <SecondaryText color={color ?? 'textSecondary'}>
        {formatTime(instant, format)} {zoneLabel}
      </SecondaryText>
    );
  }
  return (
    <SecondaryText color={color ?? 'warning'}>
      <Strong color={color ?? 'warning'}>{formatWeekdayTime(instant, format)}</Strong> {zoneLabel}
    </SecondaryText>
  );
}
