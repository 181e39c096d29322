import type { Links } from '../../src/ports/Links';
import { createFakeLinks } from '../fakes/fakeLinks';

/** The preview's `?link=` parameter acts as the link that launched the app. */
export function createBrowserLinks(): Links {
  return {
    ...createFakeLinks(new URLSearchParams(window.parent.location.search).get('link')),
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    shareUrl: async (url, title) => void window.prompt(title, url),
  };
}
