import type { ReactNode } from 'react';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { Column } from '../ui/Stack';
import { RADII } from '../ui/theme/metrics';

export function FormSkeleton({ fieldCount }: { fieldCount: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: fieldCount }, (_, index) => (
        <Column key={index} gap={10}>
          <SkeletonBlock width={96} height={14} />
          <SkeletonBlock height={52} borderRadius={RADII.medium} />
        </Column>
      ))}
    </Skeleton>
  );
}
