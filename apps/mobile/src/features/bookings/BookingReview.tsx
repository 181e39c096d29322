import type { Review } from '@eightcount/contracts/reviews';
import type { ReactNode } from 'react';
import { ReviewActions } from '../../components/ReviewActions';
import { ReviewItem } from '../../components/ReviewItem';
import { SectionQueryView } from '../../components/SectionQueryView';
import type { QueryState } from '../../data/queryState';
import { Divider } from '../../ui/Divider';

/** Renders nothing for a review that the operator hid. */
export function BookingReview({ query }: { query: QueryState<Review | null> }): ReactNode {
  return (
    <SectionQueryView query={query} subject="the review" skeletonHeight={84}>
      {(review) =>
        review && (
          <>
            <Divider />
            <ReviewItem review={review}>
              <ReviewActions review={review} />
            </ReviewItem>
          </>
        )
      }
    </SectionQueryView>
  );
}
