import { hasErrorCode } from '@eightcount/contracts/requestError';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '../data/connectivity';
import type { QueryState } from '../data/queryState';
import { getErrorMessage } from '../format/errorMessages';
import { usePorts } from '../ports/Ports';
import { EmptyState, IconArtwork } from '../ui/EmptyState';
import { ScreenBody } from '../ui/Screen';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, offline and error states, or its data. Cached data wins over a refetch error. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  const { connectivity } = usePorts();
  const isNotFound = hasErrorCode(query.error, 'not_found');
  if (query.data !== undefined && !isNotFound) return children(query.data);
  if (isOnline && !query.error) return skeleton;

  if (isNotFound) {
    return (
      <ScreenBody>
        <EmptyState
          artwork={<IconArtwork icon={SearchX} />}
          title="This is no longer available"
          message="It may have been removed, or it belongs to another account."
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenBody>
      <EmptyState
        artwork={<IconArtwork icon={isOnline ? CloudAlert : WifiOff} />}
        title={isOnline ? 'This didn’t load' : 'You’re offline'}
        message={isOnline ? getErrorMessage(query.error) : 'Connect to the internet to see this.'}
        action={{ label: 'Retry', onPress: () => void (isOnline ? query.refetch() : connectivity.refresh()) }}
      />
    </ScreenBody>
  );
}
