import type { Booking } from '@eightcount/contracts/bookings';
import { getJoinOpensAt } from '@eightcount/domain/bookingDeadlines';
import { formatDateTime } from '@eightcount/domain/timeLabels';
import Headphones from 'lucide-react-native/icons/headphones';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useNow } from '../data/clock';
import { useLocale } from '../data/locale';
import { formatCountdown } from '../format/countdowns';
import { Divider } from '../ui/Divider';
import { IconLine } from '../ui/IconLine';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The time until the room opens, and how to prepare. Its parent opens the lesson when the time is up. */
export function JoinCountdown({ booking }: { booking: Booking }): ReactNode {
  const opensAt = getJoinOpensAt(new Date(booking.startUtc));
  return (
    <Column gap={16}>
      <Column gap={4}>
        <Text role="timer" variant="headline" isTabular>
          {formatCountdown(opensAt, useNow())}
        </Text>
        <Text color="textSecondary">You can join from {formatDateTime(opensAt, useLocale())} your time.</Text>
      </Column>
      <Divider />
      <Column gap={12}>
        <IconLine icon={Video}>Stay here and the camera check opens by itself.</IconLine>
        <IconLine icon={PersonStanding}>Clear enough floor to be seen from head to feet.</IconLine>
        <IconLine icon={Headphones}>Wireless earbuds help you hear while you move.</IconLine>
      </Column>
    </Column>
  );
}
