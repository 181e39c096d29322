import { useSyncExternalStore } from 'react';
import { usePorts } from '../ports/Ports';

export function useIsOnline(): boolean {
  const { connectivity } = usePorts();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
