import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { QueryView } from '../../components/QueryView';
import { SubmitBar } from '../../components/SubmitBar';
import { useCalendarFeed, useCreateCalendarFeed } from '../../data/calendar';
import { AppBar } from '../../ui/AppBar';
import { PageHeading } from '../../ui/Headings';
import { InfoRow } from '../../ui/InfoRow';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { RADII } from '../../ui/theme/metrics';
import { useSubmit } from '../../ui/useSubmit';
import { CALENDAR_ARTWORK_HEIGHT, CalendarArtwork } from './CalendarArtwork';
import { CalendarFeedDetails } from './CalendarFeedDetails';

function CalendarFeedOffer(): ReactNode {
  const { mutateAsync: createFeed } = useCreateCalendarFeed();
  const submission = useSubmit(() => createFeed());
  return (
    <ScreenBody
      footer={
        <SubmitBar label="Create calendar link" offlineAction="create your link" submission={submission} />
      }
    >
      <CalendarArtwork />
      <PageHeading title="Your lessons, in your calendar">
        Subscribe once, and every confirmed lesson shows up in Apple or Google Calendar.
      </PageHeading>
      <InfoRow
        icon={CalendarSync}
        title="Keeps itself up to date"
        detail="Moved and cancelled lessons change the next time your calendar refreshes."
      />
      <InfoRow
        icon={Lock}
        title="Private to you"
        detail="Only you get the link. Reset it or turn it off whenever you like."
      />
    </ScreenBody>
  );
}

function CalendarFeedSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={CALENDAR_ARTWORK_HEIGHT} borderRadius={RADII.large} />
      <SkeletonBlock width="70%" height={28} />
      <SkeletonBlock width="90%" height={14} />
      <SkeletonBlock width="60%" height={14} />
    </Skeleton>
  );
}

export function CalendarFeedScreen(): ReactNode {
  const query = useCalendarFeed();
  return (
    <Screen header={<AppBar title="Calendar feed" />}>
      <QueryView query={query} skeleton={<CalendarFeedSkeleton />}>
        {({ url }) =>
          url ? <CalendarFeedDetails url={url} refetch={query.refetch} /> : <CalendarFeedOffer />
        }
      </QueryView>
    </Screen>
  );
}
