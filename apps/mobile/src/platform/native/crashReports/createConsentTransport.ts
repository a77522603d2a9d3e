import type { BaseTransportOptions, Transport } from '@sentry/core';

import { createTransport } from '../../../treeShaken/sentry';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * Sends each envelope once, without a queue, a cache or a retry.
 * `getConsentSignal` returns undefined without consent, else a signal that withdrawal aborts.
 */
export function createConsentTransport(
  options: BaseTransportOptions,
  getConsentSignal: () => AbortSignal | undefined,
): Transport {
  return createTransport(options, async ({ body }) => {
    const consentSignal = getConsentSignal();
    if (consentSignal === undefined) {
      return {};
    }

    // React Native has neither AbortSignal.any nor, on Android, a default timeout.
    const request = new AbortController();
    const abortRequest = (): void => request.abort();
    const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    consentSignal.addEventListener('abort', abortRequest);

    try {
      const response = await fetch(options.url, { method: 'POST', body, signal: request.signal });

      return {
        statusCode: response.status,
        headers: {
          'x-sentry-rate-limits': response.headers.get('X-Sentry-Rate-Limits'),
          'retry-after': response.headers.get('Retry-After'),
        },
      };
    } finally {
      clearTimeout(timer);
      consentSignal.removeEventListener('abort', abortRequest);
    }
  });
}
