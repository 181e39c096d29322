import { formatPrice } from '@eightcount/domain/money';
import { getFirstName } from '@eightcount/domain/names';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { OfflineNotice } from '../../components/OfflineNotice';
import { SaveClassButton } from '../../components/SaveClassButton';
import { SlotPicker } from '../../components/SlotPicker';
import { useClassListing } from '../../data/catalog';
import { useUser } from '../../data/session';
import { useClassSlots } from '../../data/slots';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';

export function ClassCalendarScreen({ navigation, route }: ScreenProps<'ClassCalendar'>): ReactNode {
  const { classId } = route.params;
  const dancerId = useUser().id;
  const listing = useClassListing(classId).data;
  const slotsQuery = useClassSlots(classId);
  const messageAction = listing && {
    label: `Message ${getFirstName(listing.instructor.displayName)}`,
    onPress: () => navigation.navigate('Conversation', { dancerId, instructorId: listing.instructorId }),
  };

  return (
    <Screen
      header={<AppBar title={listing?.title} actions={listing && <SaveClassButton classId={classId} />} />}
    >
      <SlotPicker
        query={slotsQuery}
        emptyState={
          <EmptyState
            artwork={<IconArtwork icon={CalendarOff} />}
            title="No open times right now"
            message="Check back soon, or ask for a time that suits you."
            action={messageAction}
          />
        }
        notice={<OfflineNotice action="request this time" />}
        submitLabel={listing ? `Request · ${formatPrice(listing.priceMinor, listing.currency)}` : 'Request'}
        onSubmit={(startUtc) => navigation.navigate('Checkout', { classId, startUtc })}
      />
    </Screen>
  );
}
