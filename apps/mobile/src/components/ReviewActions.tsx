import { replyInputSchema, type Review } from '@eightcount/contracts/reviews';
import { getFirstName } from '@eightcount/domain/names';
import { useState, type ReactNode } from 'react';
import { useReplyToReview } from '../data/reviews';
import { useUser } from '../data/session';
import { Link } from '../ui/Link';
import { Row } from '../ui/Stack';
import { ReportSheet } from './ReportSheet';
import { TextEntrySheet } from './TextEntrySheet';

/** Reply, for the reviewed instructor, and Report. Renders nothing for the review's author. */
export function ReviewActions({ review }: { review: Review }): ReactNode {
  const userId = useUser().id;
  const replyToReview = useReplyToReview(review.id);
  const [openSheet, setOpenSheet] = useState<'reply' | 'report'>();
  const canReply = userId === review.instructorId && review.reply === null;
  const closeSheet = (): void => setOpenSheet(undefined);
  if (userId === review.dancerId) return null;

  return (
    <Row gap={24}>
      {canReply && <Link label="Reply" onPress={() => setOpenSheet('reply')} />}
      <Link label="Report" color="textSecondary" onPress={() => setOpenSheet('report')} />
      {openSheet === 'reply' && (
        <TextEntrySheet
          title={`Reply to ${getFirstName(review.dancer.displayName)}`}
          label="Your reply"
          helper="Everyone sees it under the review. You can reply once."
          submitLabel="Post reply"
          schema={replyInputSchema}
          onSave={replyToReview.mutateAsync}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'report' && (
        <ReportSheet subject={{ type: 'review', id: review.id }} onClose={closeSheet} />
      )}
    </Row>
  );
}
