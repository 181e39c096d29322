import { toBookingState, type Booking } from '@eightcount/contracts/bookings';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useBookingActions } from '../../data/bookingActions';
import { useNow } from '../../data/clock';
import { useIsOnline } from '../../data/connectivity';
import { useLocale } from '../../data/locale';
import { useParticipants } from '../../data/participants';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Column, EqualColumns } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { CancelSheet } from './CancelSheet';
import { formatChangeHint } from './changeHints';

/** Reschedule and Cancel. Renders nothing once neither applies. */
export function ChangeActions({ booking }: { booking: Booking }): ReactNode {
  const navigation = useStackNavigation();
  const now = useNow();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const hasIcons = !useIsNarrowScreen();
  const { role } = useParticipants(booking);
  const actions = useBookingActions(booking);
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const isConfirmed = booking.status === 'confirmed';
  if (actions.cancel !== 'enabled' && actions.join !== 'enabled') return null;

  return (
    <>
      <Divider />
      <Column gap={12}>
        <EqualColumns>
          {isConfirmed && (
            <Button
              label="Reschedule"
              icon={hasIcons ? CalendarClock : undefined}
              variant="outlined"
              isCompact
              isDisabled={!isOnline || actions.reschedule !== 'enabled'}
              onPress={() => navigation.navigate('Reschedule', { bookingId: booking.id })}
            />
          )}
          <Button
            label={isConfirmed ? 'Cancel lesson' : 'Cancel request'}
            icon={hasIcons ? X : undefined}
            variant="outlined"
            isCompact
            isDisabled={!isOnline || actions.cancel !== 'enabled'}
            onPress={() => setIsCancelSheetOpen(true)}
          />
        </EqualColumns>
        <SecondaryText>{formatChangeHint(toBookingState(booking), role, now, locale)}</SecondaryText>
        {isCancelSheetOpen && <CancelSheet booking={booking} onClose={() => setIsCancelSheetOpen(false)} />}
      </Column>
    </>
  );
}
