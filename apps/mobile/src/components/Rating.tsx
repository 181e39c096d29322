import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { formatCount } from '../format/counts';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { SecondaryText, Strong } from '../ui/Text';

interface RatingProps {
  rating: { ratingAvg: number; ratingCount: number };
  /** `(128)` instead of `(128 reviews)`. */
  isCompact?: boolean;
}

export function Rating({ rating: { ratingAvg, ratingCount }, isCompact = false }: RatingProps): ReactNode {
  const reviews = formatCount(ratingCount, 'review');
  const hasReviews = ratingCount > 0;
  return (
    <Row
      gap={3}
      accessible
      role="img"
      aria-label={hasReviews ? `Rated ${ratingAvg.toFixed(1)} out of 5, ${reviews}` : 'New instructor'}
    >
      <Icon icon={Star} size={13} isFilled />
      <SecondaryText>
        <Strong>{hasReviews ? ratingAvg.toFixed(1) : 'New'}</Strong>
        {hasReviews && ` (${isCompact ? ratingCount : reviews})`}
      </SecondaryText>
    </Row>
  );
}
