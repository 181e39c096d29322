import type { Review } from '@eightcount/contracts/reviews';
import { MAX_STARS } from '@eightcount/domain/bookingLimits';
import { getFirstName } from '@eightcount/domain/names';
import { toLocalDateTime } from '@eightcount/domain/timeZones';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useLocale } from '../data/locale';
import { formatMonthYear } from '../format/dates';
import { Icon } from '../ui/Icon';
import { Quote } from '../ui/Quote';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Avatar } from './Avatar';

interface ReviewItemProps {
  review: Review;
  /** Shortens the texts, and leaves out the class. */
  isPreview?: boolean;
  /** Actions under the review. */
  children?: ReactNode;
}

const PREVIEW_LINE_COUNT = 4;

function Stars({ starCount }: { starCount: number }): ReactNode {
  return (
    <Row gap={2} accessible role="img" aria-label={`${starCount} out of ${MAX_STARS} stars`}>
      {Array.from({ length: MAX_STARS }, (_, index) => (
        <Icon
          key={index}
          icon={Star}
          size={13}
          isFilled={index < starCount}
          color={index < starCount ? 'textPrimary' : 'borderStrong'}
        />
      ))}
    </Row>
  );
}

export function ReviewItem({ review, isPreview = false, children }: ReviewItemProps): ReactNode {
  const month = formatMonthYear(toLocalDateTime(new Date(review.createdAt), useLocale().timeZone).date);
  const numberOfLines = isPreview ? PREVIEW_LINE_COUNT : undefined;
  return (
    <Column gap={8}>
      <Row gap={10}>
        <Avatar user={review.dancer} size={36} />
        <Column flex={1}>
          <Text variant="label" numberOfLines={1}>
            {review.dancer.displayName}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {isPreview ? month : `${month} · ${review.classTitle}`}
          </Text>
        </Column>
        <Stars starCount={review.stars} />
      </Row>
      {review.text !== null && (
        <Text variant="bodySmall" numberOfLines={numberOfLines}>
          {review.text}
        </Text>
      )}
      {review.reply !== null && (
        <Quote
          label={`${getFirstName(review.instructor.displayName)} replied`}
          text={review.reply}
          numberOfLines={numberOfLines}
        />
      )}
      {children}
    </Column>
  );
}
