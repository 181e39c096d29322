import { useSyncExternalStore } from 'react';
import { usePorts } from '../ports/Ports';

export function useIsForeground(): boolean {
  const { appLifecycle } = usePorts();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
}
