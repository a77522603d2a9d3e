import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, NetworkError } from '../api/errors';
import { NAMESPACES } from '../i18n/resources';

/**
 * Returns a function that words any error for the user. An API error uses the translation at
 * `apiErrors.<code>` in any namespace, and otherwise the server's message.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();

  return useCallback(
    (error) => {
      if (error instanceof NetworkError) {
        return t('errors.offline');
      }
      if (!(error instanceof ApiError)) {
        return t('errors.unexpected');
      }
      if (error.retryAfterSeconds !== null && error.status === 429) {
        return t('errors.rateLimited', { count: Math.ceil(error.retryAfterSeconds / 60) });
      }

      const defaultValue = error.userMessage ?? t('errors.unexpected');
      return t(`apiErrors.${error.code}`, { ns: NAMESPACES, defaultValue });
    },
    [t],
  );
}
