import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../data/connectivity';
import type { QueryState } from '../data/queryState';
import { SkeletonBlock } from '../ui/Skeleton';
import { RADII } from '../ui/theme/metrics';
import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';

interface SectionQueryViewProps<Data> {
  query: QueryState<Data>;
  /** Completes "Loading …" and "Connect to see …". */
  subject: string;
  skeletonHeight: number;
  children: (data: Data) => ReactNode;
}

/** Like `QueryView`, for one section of a screen whose other sections stay usable. */
export function SectionQueryView<Data>({
  query,
  subject,
  skeletonHeight,
  children,
}: SectionQueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) return <OfflineNotice action={`see ${subject}`} />;
  if (query.error) return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <View accessible role="progressbar" aria-label={`Loading ${subject}`}>
      <SkeletonBlock height={skeletonHeight} borderRadius={RADII.large} />
    </View>
  );
}
