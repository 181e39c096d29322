import type { ClassListing } from '@eightcount/contracts/catalog';
import type { ReactElement, ReactNode } from 'react';
import { CLASS_CARD_HEIGHT, ClassCard } from '../../components/ClassCard';
import { PagedList } from '../../components/PagedList';
import type { PagedQuery } from '../../data/paging';
import { useSavedClassIds } from '../../data/savedClasses';
import { ClassCardSkeleton } from './ClassCardSkeleton';

interface ClassCardListProps {
  query: PagedQuery<ClassListing>;
  emptyState: ReactElement;
  offlineDetail?: string;
}

export function ClassCardList(props: ClassCardListProps): ReactNode {
  // Loads the state of the hearts together with the list, not after it.
  useSavedClassIds();
  return (
    <PagedList
      {...props}
      renderItem={(listing) => <ClassCard listing={listing} />}
      estimatedItemSize={CLASS_CARD_HEIGHT}
      skeleton={<ClassCardSkeleton />}
    />
  );
}
