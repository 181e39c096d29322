import type { Links } from '../../src/ports/Links';
import { createListenerSet } from './listenerSet';

export interface FakeLinks extends Links {
  openedUrls: string[];
  sharedUrls: string[];
  /** Acts as a link that the user opens while the app runs. */
  receiveUrl: (url: string) => void;
}

export function createFakeLinks(initialUrl: string | null = null): FakeLinks {
  const listeners = createListenerSet<string>();
  const openedUrls: string[] = [];
  const sharedUrls: string[] = [];
  return {
    openedUrls,
    sharedUrls,
    openUrl: async (url) => void openedUrls.push(url),
    shareUrl: async (url) => void sharedUrls.push(url),
    getInitialUrl: async () => initialUrl,
    subscribe: listeners.subscribe,
    receiveUrl: listeners.emit,
  };
}
