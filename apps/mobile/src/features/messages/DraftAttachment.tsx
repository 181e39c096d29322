import { formatDateTime } from '@eightcount/domain/timeLabels';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Cover } from '../../components/Cover';
import { useBooking } from '../../data/bookings';
import { useLocale } from '../../data/locale';
import { IconButton } from '../../ui/IconButton';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';

/** The booking that the next message will carry. */
export function DraftAttachment({
  bookingId,
  onRemove,
}: {
  bookingId: string;
  onRemove: () => void;
}): ReactNode {
  const { data: booking } = useBooking(bookingId);
  const locale = useLocale();
  return (
    <Row gap={12}>
      {booking && <Cover styleId={booking.styleId} coverUrl={booking.coverUrl} size={44} />}
      <Column flex={1}>
        <Text variant="label" numberOfLines={1}>
          {booking?.classTitle ?? 'Lesson'}
        </Text>
        {booking && (
          <SecondaryText numberOfLines={1}>
            {formatDateTime(new Date(booking.startUtc), locale)} your time
          </SecondaryText>
        )}
      </Column>
      <IconButton icon={X} label="Remove the attached lesson" onPress={onRemove} />
    </Row>
  );
}
