import FastImage from '@d11/react-native-fast-image';

import type { ImageCache } from '../types';

export const imageCache: ImageCache = {
  prefetch(urls) {
    FastImage.preload(urls.map((uri) => ({ uri, priority: FastImage.priority.low })));
  },

  async clear() {
    await Promise.all([FastImage.clearMemoryCache(), FastImage.clearDiskCache()]);
  },
};
