import { useState } from 'react';
import { useIsOnline } from '../data/connectivity';

/** Returns the props of a `RefreshControl` or a list. Background refetches do not show the spinner. */
export function usePullToRefresh(refetch: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  return {
    // An offline refetch is paused until the connection returns.
    refreshing: isRefreshing && isOnline,
    onRefresh() {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    },
  };
}
