import type { ReactNode } from 'react';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';

export function ClassCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Column key={index} gap={12}>
          <SkeletonBlock aspectRatio={3 / 2} borderRadius={RADII.large} />
          <SkeletonRow imageSize={44} />
        </Column>
      ))}
    </Skeleton>
  );
}
