import type { Links } from '../../src/ports/Links';
import { createListenerSet } from './listenerSet';

interface FakeLinks extends Links {
  /** The link that launches the app. */
  initialUrl: string | null;
  openedUrls: string[];
  sharedUrls: string[];
  /** Acts as a link that the user opens while the app runs. */
  receiveUrl: (url: string) => void;
}

export function createFakeLinks(initialUrl: string | null = null): FakeLinks {
  const listeners = createListenerSet<string>();
  const links: FakeLinks = {
    initialUrl,
    openedUrls: [],
    sharedUrls: [],
    openUrl: async (url) => void links.openedUrls.push(url),
    shareUrl: async (url) => void links.sharedUrls.push(url),
    getInitialUrl: async () => links.initialUrl,
    subscribe: listeners.subscribe,
    receiveUrl: listeners.emit,
  };
  return links;
}
