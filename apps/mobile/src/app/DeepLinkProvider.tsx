import type { PushPayload } from '@eightcount/contracts/pushPayloads';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { usePorts } from '../ports/Ports';
import { getNotificationLink, parseDeepLink, type DeepLink } from './deepLinks';

interface PendingLink {
  link: DeepLink | undefined;
  clearLink: () => void;
}

const PendingLinkContext = createContext<PendingLink | null>(null);

/** Holds the last opened link or tapped notification until a signed-in user can be taken to its screen. */
export function DeepLinkProvider({ children }: { children: ReactNode }): ReactNode {
  const { links, notifications, network, errorReporter } = usePorts();
  const [link, setLink] = useState<DeepLink>();

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url) setLink(parseDeepLink(url, network.serverUrl));
    }
    links.getInitialUrl().then(handleUrl, errorReporter.report);
    return links.subscribe(handleUrl);
  }, [errorReporter, links, network]);

  useEffect(() => {
    function handleTap(payload: PushPayload | undefined): void {
      if (payload) setLink(getNotificationLink(payload));
    }
    notifications.getInitialTap().then(handleTap, errorReporter.report);
    return notifications.subscribeToTaps(handleTap);
  }, [errorReporter, notifications]);

  const pendingLink = useMemo(() => ({ link, clearLink: () => setLink(undefined) }), [link]);
  return <PendingLinkContext value={pendingLink}>{children}</PendingLinkContext>;
}

export function usePendingLink(): PendingLink {
  const pendingLink = use(PendingLinkContext);
  if (!pendingLink) throw new Error('usePendingLink requires a DeepLinkProvider');
  return pendingLink;
}
