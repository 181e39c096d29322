import { formatCity, formatWeekdayTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { useLocale } from '../data/locale';
import { SecondaryText, Text } from '../ui/Text';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';
import { DancerTime } from './DancerTime';

interface SlotSummaryProps {
  startUtc: string | undefined;
  timeZone: string;
  dancerTimeZone?: string;
}

/** The `BottomBar` summary of a `SlotPicker`: the selected slot in both zones. */
export function SlotSummary({ startUtc, timeZone, dancerTimeZone }: SlotSummaryProps): ReactNode {
  const locale = useLocale();
  const variant = useIsNarrowScreen() ? 'label' : 'bodyStrong';
  const city = formatCity(timeZone);
  if (!startUtc) {
    return (
      <>
        <Text variant={variant}>Pick a time</Text>
        <SecondaryText>Dates are in {city}</SecondaryText>
      </>
    );
  }
  const instant = new Date(startUtc);
  return (
    <>
      <Text variant={variant}>
        {formatWeekdayTime(instant, { ...locale, timeZone })} {city}
      </Text>
      <DancerTime
        instant={instant}
        teachingTimeZone={timeZone}
        dancerTimeZone={dancerTimeZone}
        color="textSecondary"
      />
    </>
  );
}
