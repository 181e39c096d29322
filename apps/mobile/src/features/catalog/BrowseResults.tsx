import type { ClassFilter } from '@eightcount/contracts/catalog';
import { DAY_MS, HOUR_MS } from '@eightcount/domain/durations';
import { formatDateTime, formatTime } from '@eightcount/domain/timeLabels';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useNow } from '../../data/clock';
import { useClassListings } from '../../data/catalog';
import { useLocale } from '../../data/locale';
import { useServices } from '../../data/services';
import { ClassCardList } from './ClassCardList';
import { ClassCardSkeleton } from './ClassCardSkeleton';

/** Returns when the classes were fetched, with the date if that was long ago. `deviceTimeMs` is by the device's clock. */
function useFetchTimeLabel(deviceTimeMs: number): string {
  const locale = useLocale();
  const fetchedAt = new Date(deviceTimeMs + useServices().clockStore.getState().offsetMs);
  const ageMs = useNow(HOUR_MS).getTime() - fetchedAt.getTime();
  return ageMs < DAY_MS / 2 ? formatTime(fetchedAt, locale) : formatDateTime(fetchedAt, locale);
}

export function BrowseResults({
  filter,
  emptyState,
}: {
  filter: ClassFilter;
  emptyState: ReactElement;
}): ReactNode {
  const listings = useClassListings(filter);
  const fetchTime = useFetchTimeLabel(listings.dataUpdatedAt);
  // The list starts again from its top when the results of a new search arrive.
  const [loadedQuery, setLoadedQuery] = useState(filter.query);
  if (!listings.isPlaceholderData && loadedQuery !== filter.query) setLoadedQuery(filter.query);

  // An empty result belongs to the previous search, so it must not name the new one.
  if (listings.isPlaceholderData && listings.data.length === 0) return <ClassCardSkeleton />;
  return (
    <ClassCardList
      key={loadedQuery}
      query={listings}
      emptyState={emptyState}
      offlineDetail={`Classes as of ${fetchTime}. Connect to book.`}
    />
  );
}
