import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';
import { useApi } from '../data/api';
import { useIsForeground } from '../data/appLifecycle';
import { useIsOnline } from '../data/connectivity';
import { startEventSync } from '../data/eventSync';
import { useOutboxStore } from '../data/outbox';
import { startOutboxSender } from '../data/outboxSender';
import { ReconnectingContext } from '../data/reconnection';
import { useUser } from '../data/session';
import { usePorts } from '../ports/Ports';

/** A shorter interruption, as on a return from the background, is not shown. */
const RECONNECTING_DELAY_MS = 1000;

/** Runs the event socket while the app is online and in the foreground, and the outbox while it is online. */
export function RealtimeProvider({ children }: { children: ReactNode }): ReactNode {
  const { network } = usePorts();
  const api = useApi();
  const queryClient = useQueryClient();
  const outboxStore = useOutboxStore();
  const userId = useUser().id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [isConnectionLost, setIsConnectionLost] = useState(false);
  const [isLossProlonged] = useDebounce(isConnectionLost && isForeground, RECONNECTING_DELAY_MS);

  useEffect(() => {
    if (!isOnline || !isForeground) return undefined;
    const onConnectionChange = (isConnected: boolean): void => setIsConnectionLost(!isConnected);
    return startEventSync({ network, api, queryClient, userId, onConnectionChange });
  }, [isOnline, isForeground, network, api, queryClient, userId]);

  // `isConnectionLost` restarts the sender, which ends its backoff as soon as the server is reachable again.
  useEffect(
    () => (isOnline ? startOutboxSender(api, queryClient, outboxStore) : undefined),
    [isOnline, isConnectionLost, api, queryClient, outboxStore],
  );

  return <ReconnectingContext value={isConnectionLost && isLossProlonged}>{children}</ReconnectingContext>;
}
