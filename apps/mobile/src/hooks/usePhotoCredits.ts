import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoRef } from '../api/types';

interface PhotoCredits {
  /** Returns the credit of what is on screen: the photo once loaded, else its placeholder. */
  getCredit(photo: PhotoRef | undefined): string;
  markLoaded(photo: PhotoRef): void;
}

export function usePhotoCredits(): PhotoCredits {
  const { t } = useTranslation('place');
  const [loadedUrls, setLoadedUrls] = useState<ReadonlySet<string>>(new Set());

  return {
    getCredit(photo) {
      if (!photo || !loadedUrls.has(photo.url)) {
        return t('photos.illustration');
      }

      const medium = t(photo.isIllustration ? 'photos.illustration' : 'photos.photo');
      return photo.credit ? `${medium}: ${photo.credit}` : medium;
    },
    markLoaded: (photo) => setLoadedUrls((urls) => new Set(urls).add(photo.url)),
  };
}
