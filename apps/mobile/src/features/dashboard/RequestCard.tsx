import type { Booking } from '@eightcount/contracts/bookings';
import { HOUR_MS } from '@eightcount/domain/durations';
import { formatMoney } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import { formatCity, formatDateTime, formatTime } from '@eightcount/domain/timeLabels';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { RequestActions } from '../../components/RequestActions';
import { StatusBadge } from '../../components/StatusBadge';
import { useNow } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { formatCountdown } from '../../format/countdowns';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { SecondaryText, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

interface RequestCardProps {
  booking: Booking;
  width: number;
  onConfirmed: (booking: Booking) => void;
}

const URGENT_EXPIRY_MS = 12 * HOUR_MS;

function ExpiryTag({ expiresAt }: { expiresAt: Date }): ReactNode {
  const now = useNow();
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (remainingMs <= 0) return <StatusBadge status="expired" />;
  return (
    <Tag
      label={`${formatCountdown(expiresAt, now)} left`}
      icon={Hourglass}
      tone={remainingMs < URGENT_EXPIRY_MS ? 'error' : 'warning'}
    />
  );
}

export const RequestCard = memo(function RequestCard({
  booking,
  width,
  onConfirmed,
}: RequestCardProps): ReactNode {
  const navigation = useStackNavigation();
  const locale = useLocale();
  const isNarrowScreen = useIsNarrowScreen();
  const { dancer } = booking;
  const startUtc = new Date(booking.startUtc);
  const dancerTime = formatTime(startUtc, { ...locale, timeZone: dancer.timeZone });
  const expiryTag = <ExpiryTag expiresAt={new Date(booking.expiresAt)} />;
  return (
    <Card style={[styles.card, { width }]}>
      <Touchable
        onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
        style={styles.summary}
      >
        {isNarrowScreen && <Row>{expiryTag}</Row>}
        <Row gap={12}>
          <Avatar user={dancer} size={44} />
          <Column flex={1}>
            <Row gap={6}>
              <Text variant="subtitle" numberOfLines={1} style={styles.name}>
                {dancer.displayName}
              </Text>
              {!isNarrowScreen && expiryTag}
            </Row>
            <SecondaryText numberOfLines={1}>{booking.classTitle}</SecondaryText>
          </Column>
        </Row>
        <Row gap={12} align="flex-start">
          <Column flex={1}>
            <Text variant="bodyStrong">{formatDateTime(startUtc, locale)}</Text>
            <SecondaryText numberOfLines={2}>
              {dancerTime} for {getFirstName(dancer.displayName)} in {formatCity(dancer.timeZone)}
            </SecondaryText>
          </Column>
          <Column align="flex-end">
            <Text variant="bodyStrong">
              {formatMoney(booking.priceMinor - booking.feeMinor, booking.currency)}
            </Text>
            <SecondaryText>you earn</SecondaryText>
          </Column>
        </Row>
        {booking.dancerNote !== null && (
          <SecondaryText color="textPrimary" numberOfLines={1}>
            “{booking.dancerNote}”
          </SecondaryText>
        )}
      </Touchable>
      <RequestActions booking={booking} isCompact onConfirmed={onConfirmed} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 12, justifyContent: 'space-between' },
  summary: { gap: 10 },
  name: { flex: 1 },
});
