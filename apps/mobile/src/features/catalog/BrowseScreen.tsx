import type { DanceStyle } from '@eightcount/contracts/classes';
import { useState, type ReactNode } from 'react';
import { ClassCard } from '../../components/ClassCard';
import { CoverArtwork } from '../../components/Cover';
import { PagedList } from '../../components/PagedList';
import { useClassListings } from '../../data/catalog';
import { EmptyState } from '../../ui/EmptyState';
import { LargeHeader } from '../../ui/Headings';
import { Screen } from '../../ui/Screen';
import { ClassCardSkeleton } from './ClassCardSkeleton';
import { StyleChips } from './StyleChips';

export function BrowseScreen(): ReactNode {
  const [style, setStyle] = useState<DanceStyle>();
  const listings = useClassListings({ styleId: style?.id });

  return (
    <Screen header={<LargeHeader title="Find your next move" />}>
      <StyleChips selectedStyle={style} onSelect={setStyle} />
      <PagedList
        key={style?.id}
        query={listings}
        renderItem={(listing) => <ClassCard listing={listing} />}
        estimatedItemSize={335}
        skeleton={<ClassCardSkeleton />}
        emptyState={
          <EmptyState
            artwork={<CoverArtwork styleId={style?.id ?? 'default'} />}
            title={style ? 'No classes for this style yet' : 'No classes yet'}
            message={
              style
                ? `Nobody is teaching ${style.name} right now.`
                : 'Instructors are setting up. Check back soon.'
            }
            action={style && { label: 'Show all classes', onPress: () => setStyle(undefined) }}
          />
        }
      />
    </Screen>
  );
}
