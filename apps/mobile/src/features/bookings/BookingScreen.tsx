import type { Booking } from '@eightcount/contracts/bookings';
import type { ReactNode } from 'react';
import { NoShowNotice } from '../../components/NoShowNotice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useBooking, useBookingEvents, useRefetchBookings } from '../../data/bookings';
import { useBookingReview } from '../../data/reviews';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { IconButton } from '../../ui/IconButton';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { BookingBottomBar } from './BookingBottomBar';
import { BookingHeader } from './BookingHeader';
import { BookingInfoRows } from './BookingInfoRows';
import { BookingNotes } from './BookingNotes';
import { BookingReview } from './BookingReview';
import { BookingTimeline } from './BookingTimeline';
import { ChangeActions } from './ChangeActions';
import { ProposalPanel } from './ProposalPanel';
import { useMessageAction } from './useMessageAction';

function ConversationButton({ booking }: { booking: Booking }): ReactNode {
  const messageAction = useMessageAction(booking);
  return messageAction && <IconButton {...messageAction} label="Open conversation" />;
}

function BookingSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap={16}>
        <Column flex={1} gap={12}>
          <SkeletonBlock width={96} height={26} />
          <SkeletonBlock width="90%" height={28} />
          <SkeletonBlock width="60%" height={16} />
        </Column>
        <SkeletonBlock width={132} height={132} borderRadius={RADII.large} />
      </Row>
      <SkeletonBlock height={114} borderRadius={RADII.large} />
      <SkeletonBlock height={166} borderRadius={RADII.large} />
    </Skeleton>
  );
}

export function BookingScreen({ route }: ScreenProps<'Booking'>): ReactNode {
  const query = useBooking(route.params.bookingId);
  const eventsQuery = useBookingEvents(route.params.bookingId);
  const reviewQuery = useBookingReview(route.params.bookingId, query.data?.hasReview ?? true);
  const refreshControl = useRefreshControl(useRefetchBookings());
  return (
    <Screen
      header={<AppBar title="Booking" actions={query.data && <ConversationButton booking={query.data} />} />}
    >
      <QueryView query={query} skeleton={<BookingSkeleton />}>
        {(booking) => (
          <>
            <OfflineBanner detail="Connect to make changes." />
            {/* A link can replace the booking while this screen is open; the key resets its sheets. */}
            <ScreenBody
              key={booking.id}
              footer={<BookingBottomBar booking={booking} />}
              refreshControl={refreshControl}
            >
              <BookingHeader booking={booking} />
              {booking.pendingReschedule && (
                <ProposalPanel
                  key={booking.pendingReschedule.id}
                  booking={booking}
                  proposal={booking.pendingReschedule}
                />
              )}
              <NoShowNotice booking={booking} />
              <BookingNotes booking={booking} />
              <BookingTimeline booking={booking} eventsQuery={eventsQuery} />
              <ChangeActions booking={booking} />
              {booking.hasReview && <BookingReview query={reviewQuery} />}
              <BookingInfoRows booking={booking} />
            </ScreenBody>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
