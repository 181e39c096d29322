import type { ReactNode } from 'react';
import { ReviewActions } from '../../components/ReviewActions';
import { ReviewItem } from '../../components/ReviewItem';
import { SectionQueryView } from '../../components/SectionQueryView';
import { useBookingReview } from '../../data/reviews';
import { Divider } from '../../ui/Divider';

/** Renders nothing for a review that the operator hid. */
export function BookingReview({ bookingId }: { bookingId: string }): ReactNode {
  return (
    <SectionQueryView query={useBookingReview(bookingId)} subject="the review" skeletonHeight={84}>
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
