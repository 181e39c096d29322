import type { Booking } from '@eightcount/contracts/bookings';
import { getFirstName } from '@eightcount/domain/names';
import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SectionQueryView } from '../../components/SectionQueryView';
import { useBookings, usePendingCounts } from '../../data/bookings';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { CountBadge } from '../../ui/CountBadge';
import { SectionHeading } from '../../ui/Headings';
import { Link } from '../../ui/Link';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { SCREEN_PADDING } from '../../ui/theme/metrics';
import { RequestCard } from './RequestCard';

interface RequestCarouselProps {
  requests: Booking[];
  onConfirmed: (booking: Booking) => void;
}

const CARD_GAP = 10;
/** How much narrower than the content a card is when another follows it. */
const CARD_INSET = 22;
/** Space for the cards' shadow, which the scroll view would clip. */
const SHADOW_CLEARANCE = 16;

function RequestCarousel({ requests, onConfirmed }: RequestCarouselProps): ReactNode {
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const cardWidth = requests.length > 1 ? contentWidth - CARD_INSET : contentWidth;
  if (requests.length === 0)
    return (
      <Notice
        tone="muted"
        icon={Inbox}
        title="No requests waiting"
        detail="New ones appear here for you to confirm."
      />
    );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={cardWidth + CARD_GAP}
      decelerationRate="fast"
      style={styles.carousel}
      contentContainerStyle={styles.cards}
    >
      {requests.map((booking) => (
        <RequestCard key={booking.id} booking={booking} width={cardWidth} onConfirmed={onConfirmed} />
      ))}
    </ScrollView>
  );
}

export function RequestsSection(): ReactNode {
  const navigation = useStackNavigation();
  const query = useBookings({ role: 'instructor', view: 'pending' });
  const requestCount = usePendingCounts().data?.instructor ?? 0;
  const [confirmedBooking, setConfirmedBooking] = useState<Booking>();
  useFocusEffect(useCallback(() => setConfirmedBooking(undefined), []));

  return (
    <Column gap={10}>
      <SectionHeading title="Requests">
        {requestCount > 0 && (
          <Row justify="space-between" style={styles.headingActions}>
            <CountBadge count={requestCount} />
            <Link
              label="See all"
              onPress={() => navigation.navigate('Tabs', { screen: 'Bookings', params: { view: 'pending' } })}
            />
          </Row>
        )}
      </SectionHeading>
      {confirmedBooking && (
        <Notice
          tone="success"
          icon={Check}
          title={`${getFirstName(confirmedBooking.dancer.displayName)}’s lesson is confirmed`}
          action={{
            label: 'View',
            onPress: () => navigation.navigate('Booking', { bookingId: confirmedBooking.id }),
          }}
        />
      )}
      <SectionQueryView query={query} subject="your requests" skeletonHeight={188}>
        {(bookings) => (
          <RequestCarousel
            requests={bookings.filter((booking) => booking.status === 'requested')}
            onConfirmed={setConfirmedBooking}
          />
        )}
      </SectionQueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  headingActions: { flexGrow: 1, marginLeft: -4 },
  carousel: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING, marginBottom: -SHADOW_CLEARANCE },
  cards: { gap: CARD_GAP, paddingHorizontal: SCREEN_PADDING, paddingBottom: SHADOW_CLEARANCE },
});
