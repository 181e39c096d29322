import type { ReactNode } from 'react';
import { QueryView } from '../../components/QueryView';
import { useBlackoutRanges } from '../../data/availability';
import { useMyClasses } from '../../data/classes';
import { useInstructorAccount } from '../../data/instructorAccount';
import { combineQueries } from '../../data/queryState';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Row } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { AvailabilityForm } from './AvailabilityForm';
import { NoClassState } from './NoClassState';

function AvailabilitySkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock height={52} borderRadius={RADII.medium} />
      <SkeletonBlock width={120} height={22} />
      {Array.from({ length: 7 }, (_, weekday) => (
        <Row key={weekday} gap={16}>
          <SkeletonBlock width={34} height={16} />
          <SkeletonBlock width={110} height={34} />
        </Row>
      ))}
    </Skeleton>
  );
}

export function AvailabilityScreen({ navigation, route }: ScreenProps<'Availability'>): ReactNode {
  const query = combineQueries({
    account: useInstructorAccount(),
    classes: useMyClasses(),
    blackoutRanges: useBlackoutRanges(),
  });
  const classes = query.data?.classes ?? [];
  const selectedClass = classes.find(({ id }) => id === route.params?.classId) ?? classes[0];

  return (
    <Screen header={<AppBar title="Availability" subtitle={selectedClass?.title} />}>
      <QueryView query={query} skeleton={<AvailabilitySkeleton />}>
        {({ account, blackoutRanges }) =>
          account.profile ? (
            <AvailabilityForm
              profile={account.profile}
              classes={classes}
              blackoutRanges={blackoutRanges}
              selectedClassId={selectedClass?.id}
              onSelectClass={(classId) => navigation.setParams({ classId })}
              refetch={query.refetch}
            />
          ) : (
            <ScreenBody>
              <NoClassState />
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
