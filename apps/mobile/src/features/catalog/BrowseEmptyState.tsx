import type { DanceStyle } from '@eightcount/contracts/classes';
import type { ReactNode } from 'react';
import { CoverArtwork } from '../../components/Cover';
import { useClassListings } from '../../data/catalog';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { Column } from '../../ui/Stack';
import { ClassRowSection } from './ClassRowSection';

interface Criteria {
  danceStyle: DanceStyle | undefined;
  query: string | undefined;
  hasFilters: boolean;
}

const SUGGESTION_COUNT = 4;

function getEmptyResultLabels({ danceStyle, query, hasFilters }: Criteria): {
  title: string;
  message: string;
} {
  if (query) {
    const message =
      danceStyle || hasFilters
        ? 'Try another word, or fewer filters.'
        : 'Try a style, a class or an instructor’s name.';
    return { title: `No results for “${query}”`, message };
  }
  if (hasFilters) return { title: 'No classes match your filters', message: 'Try removing one or two.' };
  if (danceStyle) {
    return {
      title: 'No classes for this style yet',
      message: `Nobody is teaching ${danceStyle.name} right now.`,
    };
  }
  return { title: 'No classes yet', message: 'Instructors are setting up. Check back soon.' };
}

/** Says why nothing matched, and suggests the best classes of the selected style, or else of any. */
export function BrowseEmptyState({
  onShowAll,
  ...criteria
}: Criteria & { onShowAll: () => void }): ReactNode {
  const { danceStyle, query, hasFilters } = criteria;
  const styleListings = useClassListings({ styleId: danceStyle?.id }).data ?? [];
  const allListings = useClassListings({}).data ?? [];
  const suggestions = (styleListings.length > 0 ? styleListings : allListings).slice(0, SUGGESTION_COUNT);
  return (
    <Column>
      <EmptyState
        {...getEmptyResultLabels(criteria)}
        artwork={<CoverArtwork styleId={danceStyle?.id ?? 'default'} />}
        action={
          danceStyle || query || hasFilters ? { label: 'Show all classes', onPress: onShowAll } : undefined
        }
      />
      {suggestions.length > 0 && (
        <Column gap={20}>
          <Divider />
          <ClassRowSection title="You might like" classes={suggestions} />
        </Column>
      )}
    </Column>
  );
}
