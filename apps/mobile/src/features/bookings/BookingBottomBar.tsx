import type { Booking } from '@eightcount/contracts/bookings';
import { getJoinOpensAt } from '@eightcount/domain/bookingDeadlines';
import type { BookingStatus } from '@eightcount/domain/bookingTransitions';
import { formatMoney } from '@eightcount/domain/money';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { RequestActions } from '../../components/RequestActions';
import { useJoinLesson } from '../../components/useJoinLesson';
import { useBookingActions } from '../../data/bookingActions';
import { useRenewPayment } from '../../data/bookings';
import { useNow } from '../../data/clock';
import { useIsOnline } from '../../data/connectivity';
import { useParticipants } from '../../data/participants';
import { formatCountdown } from '../../format/countdowns';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { usePorts } from '../../ports/Ports';
import type { Action } from '../../ui/Action';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SecondaryText, Text } from '../../ui/Text';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';
import { useSubmit } from '../../ui/useSubmit';
import { formatRenewalTitle } from './bookingLabels';
import { useMessageAction } from './useMessageAction';

const REBOOK_LABELS: Partial<Record<BookingStatus, string>> = {
  declined: 'Pick another time',
  expired: 'Request again',
};

function getNextDeadline(booking: Booking, now: Date): { label: string; deadline: Date } {
  const startUtc = new Date(booking.startUtc);
  const joinOpensAt = getJoinOpensAt(startUtc);
  if (now < joinOpensAt) return { label: 'Join opens in', deadline: joinOpensAt };
  if (now < startUtc) return { label: 'Starts in', deadline: startUtc };
  return { label: 'Ends in', deadline: new Date(booking.endUtc) };
}

function JoinBar({ booking, isOpen }: { booking: Booking; isOpen: boolean }): ReactNode {
  const now = useNow();
  const icon = useIsNarrowScreen() ? undefined : Video;
  const { joinLesson, countdownSheet } = useJoinLesson(booking);
  const { label, deadline } = getNextDeadline(booking, now);
  return (
    <BottomBar
      summary={
        <>
          <SecondaryText>{label}</SecondaryText>
          <Text variant="title" isTabular>
            {formatCountdown(deadline, now)}
          </Text>
          {countdownSheet}
        </>
      }
    >
      <Button
        label="Join lesson"
        icon={icon}
        variant={isOpen ? 'primary' : 'inactive'}
        onPress={joinLesson}
      />
    </BottomBar>
  );
}

function RenewPaymentBar({ booking }: { booking: Booking }): ReactNode {
  const { haptics } = usePorts();
  const isOnline = useIsOnline();
  const participants = useParticipants(booking);
  const renewPayment = useRenewPayment();
  const { submit, isPending, error } = useSubmit(async () => {
    await renewPayment.mutateAsync(booking.id);
    haptics.trigger('notificationSuccess');
  });
  return (
    <BottomBar notice={<OfflineNotice action="renew the payment" />}>
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice
          tone="warning"
          icon={CreditCard}
          title={formatRenewalTitle(participants)}
          detail={`Renew it so that ${participants.otherFirstName} can confirm.`}
        />
      )}
      <Button
        label={`Renew payment · ${formatMoney(booking.priceMinor, booking.currency)}`}
        isDisabled={!isOnline}
        isLoading={isPending}
        onPress={submit}
      />
    </BottomBar>
  );
}

/** Returns the screen to offer when the booking needs no answer and cannot be joined. */
function useFollowUpAction(booking: Booking): Action | undefined {
  const navigation = useStackNavigation();
  const { role } = useParticipants(booking);
  const canReview = useBookingActions(booking).review === 'enabled';
  const messageAction = useMessageAction(booking);

  if (role === 'instructor' || booking.status === 'requested') return messageAction;
  if (canReview) {
    return {
      label: 'Leave a review',
      onPress: () => navigation.navigate('WriteReview', { bookingId: booking.id }),
    };
  }
  if (!booking.isClassListed) return messageAction;
  return {
    label: REBOOK_LABELS[booking.status] ?? 'Book again',
    onPress: () => navigation.navigate('ClassCalendar', { classId: booking.classId }),
  };
}

/** The one primary action for the booking's status and the user's role. Renders nothing if there is none. */
export function BookingBottomBar({ booking }: { booking: Booking }): ReactNode {
  const { role } = useParticipants(booking);
  const actions = useBookingActions(booking);
  const followUpAction = useFollowUpAction(booking);

  if (actions.join === 'enabled' || actions.join === 'join_window_not_open')
    return <JoinBar booking={booking} isOpen={actions.join === 'enabled'} />;
  if (actions.renewPayment === 'enabled') return <RenewPaymentBar booking={booking} />;
  if (role === 'instructor' && booking.status === 'requested') {
    return (
      <BottomBar>
        <RequestActions booking={booking} />
      </BottomBar>
    );
  }
  if (!followUpAction) return null;
  return (
    <BottomBar>
      <Button {...followUpAction} />
    </BottomBar>
  );
}
