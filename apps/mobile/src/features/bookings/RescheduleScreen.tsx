import type { Booking } from '@eightcount/contracts/bookings';
import { formatDateTime } from '@eightcount/domain/timeLabels';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { QueryView } from '../../components/QueryView';
import { SlotCalendarSkeleton } from '../../components/SlotCalendar';
import { SlotPicker } from '../../components/SlotPicker';
import { useBooking, useProposeReschedule } from '../../data/bookings';
import { useIsOnline } from '../../data/connectivity';
import { useLocale } from '../../data/locale';
import { useParticipants } from '../../data/participants';
import { useRescheduleSlots } from '../../data/slots';
import { useExitForm } from '../../navigation/formExit';
import type { ScreenProps } from '../../navigation/params';
import { usePorts } from '../../ports/Ports';
import { AppBar } from '../../ui/AppBar';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { IconLine } from '../../ui/IconLine';
import { Screen } from '../../ui/Screen';
import { useSubmit } from '../../ui/useSubmit';
import { useMessageAction } from './useMessageAction';

function RescheduleForm({ booking }: { booking: Booking }): ReactNode {
  const exitForm = useExitForm();
  const { haptics } = usePorts();
  const isOnline = useIsOnline();
  const { role, otherFirstName } = useParticipants(booking);
  const messageAction = useMessageAction(booking);
  const slotsQuery = useRescheduleSlots(booking.id);
  const proposeReschedule = useProposeReschedule(booking.id);
  const { submit, isPending, error } = useSubmit(async (newStartUtc: string) => {
    await proposeReschedule.mutateAsync({ newStartUtc });
    haptics.trigger('notificationSuccess');
    exitForm();
  });

  return (
    <SlotPicker
      query={slotsQuery}
      dancerTimeZone={role === 'instructor' ? booking.dancer.timeZone : undefined}
      emptyState={
        <EmptyState
          artwork={<IconArtwork icon={CalendarOff} />}
          title="No other open times"
          message="The lesson can move once this class has more open hours."
          action={messageAction}
        />
      }
      notice={
        <>
          <OfflineNotice action="propose this time" />
          <ErrorNotice error={error} />
          {isOnline && !error && (
            <IconLine icon={Info} isCentered>
              The lesson moves once {otherFirstName} accepts
            </IconLine>
          )}
        </>
      }
      submitLabel="Propose this time"
      isSubmitting={isPending}
      onSubmit={submit}
    />
  );
}

export function RescheduleScreen({ route }: ScreenProps<'Reschedule'>): ReactNode {
  const locale = useLocale();
  const query = useBooking(route.params.bookingId);
  const subtitle = query.data && `From ${formatDateTime(new Date(query.data.startUtc), locale)} your time`;
  return (
    <Screen header={<AppBar title="Reschedule" subtitle={subtitle} />}>
      <QueryView query={query} skeleton={<SlotCalendarSkeleton />}>
        {(booking) => <RescheduleForm booking={booking} />}
      </QueryView>
    </Screen>
  );
}
