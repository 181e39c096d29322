import type { ReactNode } from 'react';
import { useReviews } from '../data/reviews';
import { useStackNavigation } from '../navigation/useStackNavigation';
import { SectionHeading } from '../ui/Headings';
import { Link } from '../ui/Link';
import { Column } from '../ui/Stack';
import { SecondaryText } from '../ui/Text';
import { ReviewItem } from './ReviewItem';
import { SectionQueryView } from './SectionQueryView';

interface ReviewsSectionProps {
  instructorId: string;
  classId?: string;
  /** The total, which the link names if it is given. */
  reviewCount?: number;
}

const PREVIEW_COUNT = 3;

/** The newest reviews of an instructor or of one class, with a link to all of them. */
export function ReviewsSection({ instructorId, classId, reviewCount }: ReviewsSectionProps): ReactNode {
  const navigation = useStackNavigation();
  const query = useReviews(classId ? 'class' : 'instructor', classId ?? instructorId);
  const hasReviews = query.data !== undefined && query.data.length > 0;
  return (
    <Column gap={12}>
      <SectionHeading title="Reviews">
        {hasReviews && (
          <Link
            label={reviewCount ? `See all ${reviewCount}` : 'See all'}
            onPress={() => navigation.navigate('Reviews', { instructorId, classId })}
          />
        )}
      </SectionHeading>
      <SectionQueryView query={query} subject="reviews" skeletonHeight={84}>
        {(reviews) => (
          <Column gap={20}>
            {!hasReviews && (
              <SecondaryText>No reviews yet. Dancers can leave one after their lesson.</SecondaryText>
            )}
            {reviews.slice(0, PREVIEW_COUNT).map((review) => (
              <ReviewItem key={review.id} review={review} isPreview />
            ))}
          </Column>
        )}
      </SectionQueryView>
    </Column>
  );
}
