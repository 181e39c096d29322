import type { ReactNode } from 'react';
import { Skeleton, SkeletonBlock } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { RADII } from '../../ui/theme/metrics';

export function ClassCardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Column gap={28}>
        {[0, 1].map((index) => (
          <Column key={index} gap={12}>
            <SkeletonBlock aspectRatio={3 / 2} borderRadius={RADII.large} />
            <Row gap={12} align="flex-start">
              <SkeletonBlock width={44} height={44} />
              <Column flex={1} gap={11}>
                <SkeletonBlock width="82%" height={16} />
                <SkeletonBlock width="62%" height={12} />
                <SkeletonBlock width="72%" height={12} />
              </Column>
              <Column gap={11} align="flex-end">
                <SkeletonBlock width={34} height={16} />
                <SkeletonBlock width={44} height={12} />
              </Column>
            </Row>
          </Column>
        ))}
      </Column>
    </Skeleton>
  );
}
