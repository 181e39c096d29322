import type { PublicUser } from '@eightcount/contracts/users';
import { getFirstName } from '@eightcount/domain/names';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import { ReviewsSection } from '../../components/ReviewsSection';
import { ShareButton } from '../../components/ShareButton';
import { useRefreshControl } from '../../components/useRefreshControl';
import { UserMenu } from '../../components/UserMenu';
import { useBlockedUsers } from '../../data/blocks';
import { useInstructorPage } from '../../data/catalog';
import { useReviews } from '../../data/reviews';
import { useUser } from '../../data/session';
import type { ScreenProps } from '../../navigation/params';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { AppBar } from '../../ui/AppBar';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Screen, ScreenBody } from '../../ui/Screen';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';
import { ClassRowSection } from './ClassRowSection';
import { InstructorIntroduction } from './InstructorIntroduction';

function InstructorSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Row gap={16}>
        <Column flex={1} gap={12}>
          <SkeletonBlock width="70%" height={28} />
          <SkeletonBlock width="50%" height={12} />
          <SkeletonBlock width="80%" height={24} />
        </Column>
        <SkeletonBlock width={96} height={96} />
      </Row>
      <SkeletonBlock height={120} borderRadius={RADII.medium} />
      <SkeletonRow imageSize={64} imageRadius={RADII.medium} />
      <SkeletonRow imageSize={64} imageRadius={RADII.medium} />
    </Skeleton>
  );
}

function InstructorMenu({ instructor }: { instructor: PublicUser }): ReactNode {
  const isBlocked = useBlockedUsers().data?.some((user) => user.id === instructor.id) ?? false;
  return <UserMenu user={instructor} isBlocked={isBlocked} reportLabel="Report profile" />;
}

function InstructorBottomBar({ instructor }: { instructor: PublicUser }): ReactNode {
  const navigation = useStackNavigation();
  const userId = useUser().id;
  return (
    <BottomBar>
      {userId === instructor.id ? (
        <Button label="Edit instructor profile" onPress={() => navigation.navigate('InstructorProfile')} />
      ) : (
        <Button
          icon={MessageCircle}
          label={`Message ${getFirstName(instructor.displayName)}`}
          onPress={() =>
            navigation.navigate('Conversation', { dancerId: userId, instructorId: instructor.id })
          }
        />
      )}
    </BottomBar>
  );
}

export function InstructorScreen({ route }: ScreenProps<'Instructor'>): ReactNode {
  const { instructorId } = route.params;
  const query = useInstructorPage(instructorId);
  const reviews = useReviews('instructor', instructorId);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), reviews.refetch()]));
  const isOwner = useUser().id === instructorId;
  const actions = query.data && (
    <>
      <ShareButton path={`/instructors/${instructorId}`} title={query.data.displayName} />
      {!isOwner && <InstructorMenu instructor={query.data} />}
    </>
  );
  return (
    <Screen header={<AppBar actions={actions} />}>
      <QueryView query={query} skeleton={<InstructorSkeleton />}>
        {(instructor) => (
          <>
            <OfflineBanner />
            <ScreenBody
              refreshControl={refreshControl}
              footer={<InstructorBottomBar instructor={instructor} />}
            >
              <InstructorIntroduction instructor={instructor} />
              <Divider />
              <ClassRowSection title="Classes" classes={instructor.classes} />
              <Divider />
              <ReviewsSection instructorId={instructorId} reviewCount={instructor.ratingCount} />
            </ScreenBody>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
