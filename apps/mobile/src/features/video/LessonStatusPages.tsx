// The screens that take the place of the call before it opens and after it stops.
import type { Booking } from '@eightcount/contracts/bookings';
import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Cover } from '../../components/Cover';
import { JoinCountdown } from '../../components/JoinCountdown';
import { LessonTime } from '../../components/LessonTime';
import { NoShowNotice } from '../../components/NoShowNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useParticipants } from '../../data/participants';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import type { Action } from '../../ui/Action';
import { Divider } from '../../ui/Divider';
import { ScreenBody } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { LessonPage } from './LessonPage';
import { StatusPage } from './StatusPage';
import { StepList } from './StepList';

function useOpenBookingAction({ id }: Booking): Action {
  const navigation = useStackNavigation();
  return { label: 'See booking', onPress: () => navigation.popTo('Booking', { bookingId: id }) };
}

function LessonSummary({ booking }: { booking: Booking }): ReactNode {
  return (
    <>
      <Divider />
      <Row gap={14}>
        <Cover styleId={booking.styleId} coverUrl={booking.coverUrl} size={72} />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong">{booking.classTitle}</Text>
          <LessonTime booking={booking} />
        </Column>
      </Row>
    </>
  );
}

export function LessonCountdown({ booking }: { booking: Booking }): ReactNode {
  const { otherParty } = useParticipants(booking);
  return (
    <LessonPage title={booking.classTitle} subtitle={`With ${otherParty.displayName}`}>
      <ScreenBody>
        <Column flex={1} justify="center" gap={24}>
          <Avatar user={otherParty} size={96} />
          <Column gap={4}>
            <Text role="heading" variant="title">
              The room opens in
            </Text>
            <JoinCountdown booking={booking} />
          </Column>
        </Column>
      </ScreenBody>
    </LessonPage>
  );
}

export function LessonEnded({ booking }: { booking: Booking }): ReactNode {
  const { role } = useParticipants(booking);
  return (
    <StatusPage
      booking={booking}
      icons={[CheckCheck]}
      title="This lesson has ended"
      message={
        role === 'dancer'
          ? 'The room is closed. Your instructor’s notes and your review go on the booking.'
          : 'The room is closed. You can leave notes for your dancer on the booking.'
      }
      action={useOpenBookingAction(booking)}
    >
      <NoShowNotice booking={booking} />
      <LessonSummary booking={booking} />
    </StatusPage>
  );
}

export function LessonCancelled({ booking }: { booking: Booking }): ReactNode {
  return (
    <StatusPage
      booking={booking}
      icons={[Ban]}
      title="This lesson was cancelled"
      message="The room is closed. The booking shows what happened to the payment."
      action={useOpenBookingAction(booking)}
    >
      <LessonSummary booking={booking} />
    </StatusPage>
  );
}

export function CallReplaced({ booking, onRejoin }: { booking: Booking; onRejoin: () => void }): ReactNode {
  return (
    <StatusPage
      booking={booking}
      icons={[Smartphone]}
      title="You joined on another device"
      message="The lesson continues there. You can bring it back to this phone."
      action={{ label: 'Continue here', onPress: onRejoin }}
    >
      <LessonSummary booking={booking} />
    </StatusPage>
  );
}

export function CallFailed({ booking, onRetry }: { booking: Booking; onRetry: () => void }): ReactNode {
  return (
    <StatusPage
      booking={booking}
      icons={[VideoOff, WifiOff]}
      title="Can’t start the call"
      message="Your lesson is still on. These steps usually help."
      action={{ label: 'Retry', onPress: onRetry }}
    >
      <OfflineNotice action="join the lesson" />
      <StepList
        steps={[
          { text: 'Check your internet connection' },
          { text: 'Switch between Wi-Fi and mobile data' },
          { text: 'Close other apps that use the camera' },
        ]}
      />
    </StatusPage>
  );
}
