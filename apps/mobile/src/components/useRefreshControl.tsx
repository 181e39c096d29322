import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useIsOnline } from '../data/connectivity';
import { useColors } from '../ui/theme/useColors';

/** Returns the pull-to-refresh control of a `ScreenBody` or a list. Background refetches do not show its spinner. */
export function useRefreshControl(refetch: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      // An offline refetch is paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
