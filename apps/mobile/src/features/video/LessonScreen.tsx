import type { ReactNode } from 'react';
import { QueryView } from '../../components/QueryView';
import { useBooking } from '../../data/bookings';
import type { ScreenProps } from '../../navigation/params';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { RADII } from '../../ui/theme/metrics';
import { ThemeProvider } from '../../ui/theme/ThemeProvider';
import { Lesson } from './Lesson';
import { LessonPage } from './LessonPage';

function LobbySkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height="60%" borderRadius={RADII.extraLarge} />
      <SkeletonBlock height={52} />
    </Skeleton>
  );
}

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const bookingQuery = useBooking(route.params.bookingId);
  const booking = bookingQuery.data;
  return (
    <ThemeProvider isDark>
      {booking ? (
        <Lesson key={booking.id} booking={booking} refetchBooking={() => void bookingQuery.refetch()} />
      ) : (
        <LessonPage title="Video lesson">
          <QueryView query={bookingQuery} skeleton={<LobbySkeleton />}>
            {() => null}
          </QueryView>
        </LessonPage>
      )}
    </ThemeProvider>
  );
}
