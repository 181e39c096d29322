import { formatCity, formatWeekdayTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { useLocale } from '../data/locale';
import { SecondaryText, Text } from '../ui/Text';

/** The `BottomBar` summary of a `SlotCalendar`: the selected slot in both zones. */
export function SlotSummary({
  startUtc,
  timeZone,
}: {
  startUtc: string | undefined;
  timeZone: string;
}): ReactNode {
  const locale = useLocale();
  const city = formatCity(timeZone);
  if (!startUtc) {
    return (
      <>
        <Text variant="bodyStrong">Pick a time</Text>
        <SecondaryText>Dates are in {city}</SecondaryText>
      </>
    );
  }
  return (
    <>
      <Text variant="bodyStrong">
        {formatWeekdayTime(new Date(startUtc), { ...locale, timeZone })} {city}
      </Text>
      <SecondaryText>{formatWeekdayTime(new Date(startUtc), locale)} your time</SecondaryText>
    </>
  );
}
