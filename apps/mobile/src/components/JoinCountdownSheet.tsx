import type { Booking } from '@eightcount/contracts/bookings';
import { getJoinOpensAt } from '@eightcount/domain/bookingDeadlines';
import { formatDateTime } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { useNow } from '../data/clock';
import { useLocale } from '../data/locale';
import { formatCountdown } from '../format/countdowns';
import { BottomSheet } from '../ui/BottomSheet';
import { Text } from '../ui/Text';

export function JoinCountdownSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const opensAt = getJoinOpensAt(new Date(booking.startUtc));
  return (
    <BottomSheet title="The room opens in" onClose={onClose}>
      <Text variant="headline">{formatCountdown(opensAt, useNow())}</Text>
      <Text color="textSecondary">You can join from {formatDateTime(opensAt, useLocale())} your time.</Text>
    </BottomSheet>
  );
}
