import FastImage from '@d11/react-native-fast-image';

import { imageCache } from './imageCache';

const PHOTO_URL = 'https://smultron.example/photos/ruin.jpg';

describe('imageCache', () => {
  it('prefetches at a lower priority than visible photos', () => {
    const preload = jest.spyOn(FastImage, 'preload').mockImplementation();

    imageCache.prefetch([PHOTO_URL]);

    expect(preload).toHaveBeenCalledWith([{ uri: PHOTO_URL, priority: 'low' }]);
  });

  it('clears both the memory and the disk cache', async () => {
    const clearMemoryCache = jest.spyOn(FastImage, 'clearMemoryCache').mockResolvedValue();
    const clearDiskCache = jest.spyOn(FastImage, 'clearDiskCache').mockResolvedValue();

    await imageCache.clear();

    expect(clearMemoryCache).toHaveBeenCalled();
    expect(clearDiskCache).toHaveBeenCalled();
  });
});
