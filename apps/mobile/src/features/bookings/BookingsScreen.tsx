import type { BookingView } from '@eightcount/contracts/bookings';
import { useMemo, type ReactNode } from 'react';
import { PagedList } from '../../components/PagedList';
import { useBookings, usePendingCounts } from '../../data/bookings';
import { useToday } from '../../data/clock';
import { useLocale } from '../../data/locale';
import { useActiveRole } from '../../data/session';
import type { TabScreenProps } from '../../navigation/params';
import { LargeHeader } from '../../ui/Headings';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { Tabs } from '../../ui/Tabs';
import { RADII } from '../../ui/theme/metrics';
import { BookingListItem } from './BookingListItem';
import { BookingsEmptyState } from './BookingsEmptyState';
import { getSectionTitles } from './sectionTitles';

export function BookingsScreen({ navigation, route }: TabScreenProps<'Bookings'>): ReactNode {
  const view = route.params?.view ?? 'upcoming';
  const role = useActiveRole();
  const locale = useLocale();
  const today = useToday();
  const query = useBookings({ role, view });
  const pendingCount = usePendingCounts().data?.[role] ?? 0;
  const sectionTitles = useMemo(
    () => getSectionTitles(query.data ?? [], view, today, locale),
    [query.data, view, today, locale],
  );

  return (
    <Screen header={<LargeHeader title="Bookings" />}>
      <Tabs<BookingView>
        options={[
          { value: 'upcoming', label: 'Upcoming' },
          { value: 'pending', label: 'Pending', count: pendingCount },
          { value: 'past', label: 'Past' },
        ]}
        value={view}
        onChange={(nextView) => navigation.setParams({ view: nextView })}
      />
      <PagedList
        key={`${role}-${view}`}
        query={query}
        extraData={sectionTitles}
        renderItem={(booking, previousBooking) => (
          <BookingListItem
            booking={booking}
            sectionTitle={sectionTitles.get(booking.id)}
            isFirst={!previousBooking}
          />
        )}
        estimatedItemSize={160}
        skeleton={<ListSkeleton imageSize={108} imageRadius={RADII.medium} />}
        emptyState={<BookingsEmptyState view={view} role={role} pendingCount={pendingCount} />}
      />
    </Screen>
  );
}
