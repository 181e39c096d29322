import type { Booking } from '@eightcount/contracts/bookings';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useParticipants } from '../data/participants';
import { useStackNavigation } from '../navigation/useStackNavigation';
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
  const isNarrowScreen = useIsNarrowScreen();
  const partyLine = (
    <Row gap={8} justify="space-between" style={styles.partyLine}>
      <UserLine user={otherParty} />
      <StatusBadge status={booking.status} />
    </Row>
  );
  return (
    <Touchable onPress={() => navigation.navigate('Booking', { bookingId: booking.id })} style={styles.row}>
      <Row gap={16} align="flex-start">
        <Cover styleId={booking.styleId} coverUrl={booking.coverUrl} size={isNarrowScreen ? 68 : 108} />
        <Column flex={1} gap={6}>
          <Text variant="subtitle" numberOfLines={1}>
            {booking.classTitle}
          </Text>
          <LessonTime booking={booking} />
          {!isNarrowScreen && partyLine}
        </Column>
      </Row>
      {isNarrowScreen && partyLine}
    </Touchable>
  );
});

const styles = StyleSheet.create({ row: { gap: 6, paddingVertical: 16 }, partyLine: { marginTop: 6 } });
