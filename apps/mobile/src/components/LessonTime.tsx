import type { Booking } from '@eightcount/contracts/bookings';
import { formatCity, formatDateTime, formatWeekdayTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../data/locale';
import { useParticipants } from '../data/participants';
import { SecondaryText, Strong } from '../ui/Text';

/** A lesson's start in the reader's zone, above the same in the other party's. */
export function LessonTime({ booking }: { booking: Booking }): ReactNode {
  const locale = useLocale();
  const { timeZone } = useParticipants(booking).otherParty;
  const startUtc = new Date(booking.startUtc);
  return (
    <View>
      <SecondaryText color="textPrimary">
        <Strong>{formatDateTime(startUtc, locale)}</Strong> your time
      </SecondaryText>
      <SecondaryText>
        {formatWeekdayTime(startUtc, { ...locale, timeZone })} {formatCity(timeZone)}
      </SecondaryText>
    </View>
  );
}
