import type { Booking } from '@eightcount/contracts/bookings';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useParticipants } from '../data/participants';
import { useStackNavigation } from '../navigation/params';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';
import { Cover } from './Cover';
import { LessonTime } from './LessonTime';
import { StatusBadge } from './StatusBadge';
import { UserLine } from './UserLine';

export const BookingRow = memo(function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const navigation = useStackNavigation();
  const { otherParty } = useParticipants(booking);
  const coverSize = useIsNarrowScreen() ? 64 : 108;
  return (
    <Touchable onPress={() => navigation.navigate('Booking', { bookingId: booking.id })} style={styles.row}>
      <Cover styleId={booking.styleId} coverUrl={booking.coverUrl} size={coverSize} />
      <Column flex={1} gap={6}>
        <Text variant="subtitle" numberOfLines={1}>
          {booking.classTitle}
        </Text>
        <LessonTime booking={booking} />
        <Row gap={8} justify="space-between" style={styles.lastLine}>
          <UserLine user={otherParty} />
          <StatusBadge status={booking.status} />
        </Row>
      </Column>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 16, paddingVertical: 16 },
  lastLine: { marginTop: 6 },
});
