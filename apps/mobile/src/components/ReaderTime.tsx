import { formatTime, formatWeekdayTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { useLocale } from '../data/locale';
import { getDayDifference } from '../format/zoneDifferences';
import { SecondaryText, Strong } from '../ui/Text';
import type { ColorName } from '../ui/theme/colors';

/** The "your time" line under a time in the teaching zone. It warns, with the weekday, when the date differs. */
export function ReaderTime({
  instant,
  teachingTimeZone,
  color,
}: {
  instant: Date;
  teachingTimeZone: string;
  color?: ColorName;
}): ReactNode {
  const locale = useLocale();
  if (getDayDifference(instant, locale.timeZone, teachingTimeZone) === 0) {
    return (
      <SecondaryText color={color ?? 'textSecondary'}>{formatTime(instant, locale)} your time</SecondaryText>
    );
  }
  return (
    <SecondaryText color={color ?? 'warning'}>
      <Strong color={color ?? 'warning'}>{formatWeekdayTime(instant, locale)}</Strong> your time
    </SecondaryText>
  );
}
