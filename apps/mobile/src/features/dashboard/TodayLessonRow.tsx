import type { Booking } from '@eightcount/contracts/bookings';
import { formatTime } from '@eightcount/domain/timeLabels';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { useJoinLesson } from '../../components/useJoinLesson';
import { useBookingActions } from '../../data/bookingActions';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { formatCountdown } from '../../format/countdowns';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { MIN_TARGET_SIZE } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

interface TodayLessonRowProps {
  booking: Booking;
  isNext: boolean;
}

/** The time until the start, which becomes a button when the room opens. */
function JoinControl({ booking }: { booking: Booking }): ReactNode {
  const { joinLesson, countdownSheet } = useJoinLesson(booking);
  const isOpen = useBookingActions(booking).join === 'enabled';
  const countdown = `in ${formatCountdown(new Date(booking.startUtc), useNow())}`;
  return (
    <View>
      {isOpen ? (
        <Button label="Join" isCompact onPress={joinLesson} />
      ) : (
        <Touchable aria-label={`Join, starts ${countdown}`} onPress={joinLesson} style={styles.countdown}>
          <Text variant="label" color="primary" isTabular>
            {countdown}
          </Text>
        </Touchable>
      )}
      {countdownSheet}
    </View>
  );
}

export const TodayLessonRow = memo(function TodayLessonRow({
  booking,
  isNext,
}: TodayLessonRowProps): ReactNode {
  const navigation = useStackNavigation();
  const locale = useLocale();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Row gap={12}>
      <Touchable
        onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        style={styles.lesson}
      >
        <Text variant="bodyStrong" isTabular>
          {formatTime(new Date(booking.startUtc), locale)}
        </Text>
        {!isNarrowScreen && <Avatar user={booking.dancer} size={36} />}
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {booking.dancer.displayName}
          </Text>
          <SecondaryText numberOfLines={1}>
            {booking.durationMin} min · {booking.classTitle}
          </SecondaryText>
        </Column>
        {!isNext && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
      </Touchable>
      {isNext && <JoinControl booking={booking} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  lesson: { flex: 1, minHeight: 56, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  countdown: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-end',
  },
});
