import type { Booking } from '@eightcount/contracts/bookings';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/Cover';
import { LessonTime } from '../../components/LessonTime';
import { PagedList } from '../../components/PagedList';
import { StatusBadge } from '../../components/StatusBadge';
import { useConversationBookings } from '../../data/conversations';
import { BottomSheet } from '../../ui/BottomSheet';
import { Divider } from '../../ui/Divider';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { ListSkeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { Touchable } from '../../ui/Touchable';

interface AttachBookingSheetProps {
  conversationId: string;
  onSelect: (bookingId: string) => void;
  onClose: () => void;
}

const COVER_SIZE = 64;

function BookingOption({ booking, onPress }: { booking: Booking; onPress: () => void }): ReactNode {
  return (
    <Touchable haptic="selection" onPress={onPress} style={styles.option}>
      <Cover styleId={booking.styleId} coverUrl={booking.coverUrl} size={COVER_SIZE} />
      <Column flex={1} gap={4}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {booking.classTitle}
        </Text>
        <LessonTime booking={booking} />
        <Column align="flex-start">
          <StatusBadge status={booking.status} />
        </Column>
      </Column>
    </Touchable>
  );
}

export function AttachBookingSheet({
  conversationId,
  onSelect,
  onClose,
}: AttachBookingSheetProps): ReactNode {
  return (
    <BottomSheet title="Attach a lesson" hasList onClose={onClose}>
      <PagedList
        query={useConversationBookings(conversationId)}
        estimatedItemSize={120}
        skeleton={<ListSkeleton imageSize={COVER_SIZE} imageRadius={RADII.medium} />}
        emptyState={
          <EmptyState
            artwork={<IconArtwork icon={CalendarDays} />}
            title="No lessons together yet"
            message="Once a lesson is requested, you can attach it to a message."
          />
        }
        renderItem={(booking, previousBooking) => (
          <>
            {previousBooking && <Divider />}
            <BookingOption booking={booking} onPress={() => onSelect(booking.id)} />
          </>
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ option: { flexDirection: 'row', gap: 14, paddingVertical: 12 } });
