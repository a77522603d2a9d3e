import { Linking } from 'react-native';

import type { Links } from '../types';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));

    return () => subscription.remove();
  },

  // No canOpenURL check: it denies every scheme that the native projects do not declare.
  async openUrl(url) {
    await Linking.openURL(url);
  },
};
