import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback, usePlatform } from './useServices';

/** Returns a function that opens a URL in another app, and tells the user if none can. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation('place');
  const { links } = usePlatform();
  const { showToast } = useFeedback();

  return useCallback(
    (url) => {
      links.openUrl(url).catch(() => showToast({ message: t('detail.linkFailed') }));
    },
    [links, showToast, t],
  );
}
