import type { BookingView } from '@eightcount/contracts/bookings';
import type { ReactNode } from 'react';
import { CoverArtwork } from '../../components/Cover';
import { PagedList } from '../../components/PagedList';
import { useBookings } from '../../data/bookings';
import { useActiveRole } from '../../data/session';
import type { TabScreenProps } from '../../navigation/params';
import { EmptyState } from '../../ui/EmptyState';
import { LargeHeader } from '../../ui/Headings';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { Tabs } from '../../ui/Tabs';
import { RADII } from '../../ui/theme/metrics';
import { BookingRow } from './BookingRow';

const EMPTY_STATE_BY_VIEW = {
  upcoming: { styleId: 'salsa', title: 'No lessons coming up', message: 'Confirmed lessons appear here.' },
  pending: {
    styleId: 'contemporary',
    title: 'No open requests',
    message: 'Requests wait here until they’re answered.',
  },
  past: {
    styleId: 'tango',
    title: 'No past lessons yet',
    message: 'Finished and cancelled lessons appear here.',
  },
};

export function BookingsScreen({ navigation, route }: TabScreenProps<'Bookings'>): ReactNode {
  const view = route.params?.view ?? 'upcoming';
  const role = useActiveRole();
  const bookings = useBookings({ role, view });
  const pendingCount = useBookings({ role, view: 'pending' }).data?.length;
  const { styleId, title, message } = EMPTY_STATE_BY_VIEW[view];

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
        key={view}
        query={bookings}
        renderItem={(booking) => <BookingRow booking={booking} />}
        estimatedItemSize={140}
        skeleton={<ListSkeleton imageSize={108} imageRadius={RADII.medium} />}
        emptyState={
          <EmptyState artwork={<CoverArtwork styleId={styleId} />} title={title} message={message} />
        }
      />
    </Screen>
  );
}
