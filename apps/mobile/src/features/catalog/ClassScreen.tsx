import type { ClassListing } from '@eightcount/contracts/catalog';
import { hasErrorCode } from '@eightcount/contracts/requestError';
import { formatPrice } from '@eightcount/domain/money';
import type { ReactNode } from 'react';
import { NextOpenTime } from '../../components/NextOpenTime';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useBookings } from '../../data/bookings';
import { useClassListing } from '../../data/catalog';
import { useReviews } from '../../data/reviews';
import { useUser } from '../../data/session';
import type { ScreenProps } from '../../navigation/params';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../ui/Skeleton';
import { SecondaryText, Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { ClassDetails } from './ClassDetails';

/** A longer price would wrap between its digits on a small phone. */
const MAX_LARGE_PRICE_LENGTH = 11;

function ClassSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock aspectRatio={3 / 2} borderRadius={RADII.extraLarge} />
      <SkeletonBlock width="40%" height={14} />
      <SkeletonBlock width="85%" height={28} />
      <SkeletonBlock height={40} borderRadius={RADII.medium} />
      <SkeletonRow imageSize={48} />
    </Skeleton>
  );
}

function ClassBottomBar({ listing, isOwner }: { listing: ClassListing; isOwner: boolean }): ReactNode {
  const navigation = useStackNavigation();
  const price = formatPrice(listing.priceMinor, listing.currency);
  const summary = (
    <>
      <Text variant={price.length > MAX_LARGE_PRICE_LENGTH ? 'bodyStrong' : 'title'}>
        {price} <SecondaryText>{listing.currency}</SecondaryText>
      </Text>
      <NextOpenTime nextStartUtc={listing.nextStartUtc} />
    </>
  );
  return (
    <BottomBar summary={summary}>
      <Button
        label={isOwner ? 'Edit class' : 'Pick a time'}
        onPress={() =>
          navigation.navigate(isOwner ? 'ClassEditor' : 'ClassCalendar', { classId: listing.id })
        }
      />
    </BottomBar>
  );
}

export function ClassScreen({ route }: ScreenProps<'Class'>): ReactNode {
  const { classId } = route.params;
  const query = useClassListing(classId);
  const isOwner = useUser().id === query.data?.instructorId;
  const bookings = useBookings({ role: isOwner ? 'instructor' : 'dancer', view: 'upcoming', classId });
  // Until a linked class has loaded, the user may be its owner. Afterwards this is the same query as above.
  useBookings({ role: isOwner || !query.data ? 'instructor' : 'dancer', view: 'upcoming', classId });
  const reviews = useReviews('class', classId);
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), bookings.refetch(), reviews.refetch()]),
  );
  // The cover carries the back button.
  const hasCover = query.data !== undefined && !hasErrorCode(query.error, 'not_found');
  return (
    <Screen header={!hasCover && <AppBar />}>
      <QueryView query={query} skeleton={<ClassSkeleton />}>
        {(listing) => (
          <>
            <OfflineBanner detail="Connect to book this class." />
            <ScreenBody
              gap={16}
              refreshControl={refreshControl}
              footer={<ClassBottomBar listing={listing} isOwner={isOwner} />}
            >
              <ClassDetails listing={listing} isOwner={isOwner} nextBooking={bookings.data?.[0]} />
            </ScreenBody>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
