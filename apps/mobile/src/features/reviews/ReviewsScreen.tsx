import type { Review } from '@eightcount/contracts/reviews';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { PagedList } from '../../components/PagedList';
import { Rating } from '../../components/Rating';
import { ReviewActions } from '../../components/ReviewActions';
import { ReviewItem } from '../../components/ReviewItem';
import { useInstructorPage } from '../../data/catalog';
import { useReviews } from '../../data/reviews';
import type { ScreenProps } from '../../navigation/params';
import { AppBar } from '../../ui/AppBar';
import { Divider } from '../../ui/Divider';
import { EmptyState, IconArtwork } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';

const ReviewRow = memo(function ReviewRow({ review }: { review: Review }): ReactNode {
  return (
    <>
      <Divider />
      <View style={styles.row}>
        <ReviewItem review={review}>
          <ReviewActions review={review} />
        </ReviewItem>
      </View>
    </>
  );
});

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>): ReactNode {
  const { instructorId, classId } = route.params;
  const query = useReviews(classId ? 'class' : 'instructor', classId ?? instructorId);
  const instructor = useInstructorPage(instructorId).data;
  const header = instructor && (
    <Row gap={16} style={styles.header}>
      <Column flex={1} gap={2}>
        <Text variant="title">{instructor.displayName}</Text>
        <Rating rating={instructor} />
        {classId !== undefined && <SecondaryText>Across all classes</SecondaryText>}
      </Column>
      <Avatar user={instructor} size={48} />
    </Row>
  );

  return (
    <Screen header={<AppBar title="Reviews" subtitle={classId && query.data?.[0]?.classTitle} />}>
      <PagedList
        query={query}
        header={header}
        renderItem={(review) => <ReviewRow review={review} />}
        estimatedItemSize={150}
        skeleton={<ListSkeleton imageSize={36} />}
        emptyState={
          <EmptyState
            artwork={<IconArtwork icon={Star} />}
            title="No reviews yet"
            message="Dancers can leave one after each completed lesson."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 20 }, row: { paddingVertical: 20 } });
