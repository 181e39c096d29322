import type { Booking } from '@eightcount/contracts/bookings';
import { getFirstName } from '@eightcount/domain/names';
import type { ReactNode } from 'react';
import { Cover } from '../../components/Cover';
import { DualTime } from '../../components/DualTime';
import { QueryView } from '../../components/QueryView';
import { RequestActions } from '../../components/RequestActions';
import { StatusBadge } from '../../components/StatusBadge';
import { UserLine } from '../../components/UserLine';
import { useBooking } from '../../data/bookings';
import { useLocale } from '../../data/locale';
import { useParticipants } from '../../data/participants';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Screen, ScreenBody } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function BookingDetails({ booking }: { booking: Booking }): ReactNode {
  const { timeZone } = useLocale();
  const { role, otherParty } = useParticipants(booking);
  const dancerZone =
    role === 'dancer'
      ? { timeZone, label: 'Your time' }
      : { timeZone: otherParty.timeZone, label: getFirstName(otherParty.displayName) };
  const isAwaitingAnswer = role === 'instructor' && booking.status === 'requested';
  return (
    <ScreenBody
      footer={
        isAwaitingAnswer && (
          <BottomBar>
            <RequestActions booking={booking} />
          </BottomBar>
        )
      }
    >
      <Row gap={16}>
        <Column flex={1} gap={8} align="flex-start">
          <StatusBadge status={booking.status} />
          <Text role="heading" variant="headline">
            {booking.classTitle}
          </Text>
          <UserLine user={otherParty} detail={`${booking.durationMin} min`} />
        </Column>
        <Cover styleId={booking.styleId} coverUrl={booking.coverUrl} size={132} />
      </Row>
      <DualTime
        instant={new Date(booking.startUtc)}
        instructorZone={{ timeZone: booking.instructorTimeZone }}
        dancerZone={dancerZone}
      />
    </ScreenBody>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactNode {
  const query = useBooking(route.params.bookingId);
  return (
    <Screen header={<AppBar title="Booking" />}>
      <QueryView query={query} skeleton={<ListSkeleton imageSize={44} />}>
        {(booking) => <BookingDetails booking={booking} />}
      </QueryView>
    </Screen>
  );
}
