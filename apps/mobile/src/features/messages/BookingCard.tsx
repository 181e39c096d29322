import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/Cover';
import { LessonTime } from '../../components/LessonTime';
import { StatusBadge } from '../../components/StatusBadge';
import { useBooking } from '../../data/bookings';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

const CARD_WIDTH = 256;
const CARD_HEIGHT = 292;

/** A booking attached to a message, with its current status. If the booking did not load, only its link shows. */
export function BookingCard({ bookingId }: { bookingId: string }): ReactNode {
  const navigation = useStackNavigation();
  const { data: booking, isLoading } = useBooking(bookingId);
  if (isLoading) return <SkeletonBlock width={CARD_WIDTH} height={CARD_HEIGHT} borderRadius={RADII.large} />;

  return (
    <Touchable onPress={() => navigation.navigate('Booking', { bookingId })}>
      <Card style={styles.card}>
        {booking && <Cover styleId={booking.styleId} coverUrl={booking.coverUrl} style={styles.cover} />}
        <Column gap={8} style={styles.details}>
          <Column gap={2}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {booking?.classTitle ?? 'Lesson'}
            </Text>
            {booking && <LessonTime booking={booking} />}
          </Column>
          <Row gap={8} justify="space-between" isWrapping>
            {booking && <StatusBadge status={booking.status} />}
            <Row gap={2}>
              <Text variant="label">View booking</Text>
              <Icon icon={ChevronRight} size={16} />
            </Row>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, padding: 0 },
  cover: {
    aspectRatio: 3 / 2,
    borderRadius: RADII.large - 1,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  details: { paddingVertical: 12, paddingHorizontal: 14 },
});
