import type { Booking } from '@eightcount/contracts/bookings';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookingRow } from '../../components/BookingRow';
import { DeclineSheet } from '../../components/DeclineSheet';
import { useNow } from '../../data/clock';
import { useParticipants } from '../../data/participants';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { Divider } from '../../ui/Divider';
import { Notice } from '../../ui/Notice';
import { SwipeRow } from '../../ui/SwipeRow';
import { Text } from '../../ui/Text';
import { formatProposalTitle, formatRenewalTitle, formatTimeToConfirm } from './bookingLabels';
import { CancelSheet } from './CancelSheet';

interface BookingListItemProps {
  booking: Booking;
  /** Given for the first booking of a section. */
  sectionTitle: string | undefined;
  isFirst: boolean;
}

/** A swipe offers the dancer to cancel the request, and the instructor to decline it. */
function RequestRow({ booking }: { booking: Booking }): ReactNode {
  const isDancer = useParticipants(booking).role === 'dancer';
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Sheet = isDancer ? CancelSheet : DeclineSheet;
  return (
    <>
      <SwipeRow
        action={{ icon: X, label: isDancer ? 'Cancel' : 'Decline', onPress: () => setIsSheetOpen(true) }}
      >
        <BookingRow booking={booking} />
      </SwipeRow>
      {isSheetOpen && <Sheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Says whose answer a request or a reschedule proposal is waiting for. */
function PendingAnswerNotice({ booking }: { booking: Booking }): ReactNode {
  const navigation = useStackNavigation();
  const now = useNow();
  const participants = useParticipants(booking);
  const isDancer = participants.role === 'dancer';
  const action = {
    label: 'Respond',
    onPress: () => navigation.navigate('Booking', { bookingId: booking.id }),
  };

  if (booking.pendingReschedule) {
    const isRecipient = booking.pendingReschedule.proposedBy === participants.otherParty.id;
    const title = formatProposalTitle(isRecipient ? participants.otherFirstName : 'You');
    return (
      <Notice tone="warning" icon={CalendarClock} title={title} action={isRecipient ? action : undefined} />
    );
  }
  if (booking.paymentRenewalRequired) {
    const title = formatRenewalTitle(participants);
    return <Notice tone="warning" icon={CreditCard} title={title} action={isDancer ? action : undefined} />;
  }
  const title = formatTimeToConfirm(booking, participants, now);
  return <Notice tone="muted" icon={Hourglass} title={title} action={isDancer ? undefined : action} />;
}

export const BookingListItem = memo(function BookingListItem({
  booking,
  sectionTitle,
  isFirst,
}: BookingListItemProps): ReactNode {
  const isRequest = booking.status === 'requested';
  return (
    <View>
      {sectionTitle !== undefined && (
        <Text role="heading" variant="title" style={isFirst ? styles.firstTitle : styles.title}>
          {sectionTitle}
        </Text>
      )}
      {sectionTitle === undefined && !isFirst && <Divider />}
      {isRequest ? <RequestRow booking={booking} /> : <BookingRow booking={booking} />}
      {(isRequest || booking.pendingReschedule) && (
        <View style={styles.notice}>
          <PendingAnswerNotice booking={booking} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  firstTitle: { marginTop: 12 },
  title: { marginTop: 20 },
  notice: { marginBottom: 16 },
});
