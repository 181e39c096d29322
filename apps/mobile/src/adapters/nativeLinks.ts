import { Linking, Platform, Share } from 'react-native';
import type { Links } from '../ports/Links';

export const nativeLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  async shareUrl(url, title) {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { title, url } : { title, message: url });
  },
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
