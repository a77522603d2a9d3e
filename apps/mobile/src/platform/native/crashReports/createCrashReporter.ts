import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import { Platform } from 'react-native';

import type { CrashReporter } from '../../types';
import { createConsentTransport } from './createConsentTransport';
import { scrubEvent } from './scrubEvent';

interface CrashReporterOptions {
  /** Without a DSN, Sentry never starts. */
  dsn: string | undefined;
  appVersion: string;
}

export function createCrashReporter({ dsn, appVersion }: CrashReporterOptions): CrashReporter {
  // Null without consent. Withdrawal aborts it, which cancels the requests in flight.
  let consent: AbortController | null = null;
  let isSentryStarted = false;

  function startSentry(): void {
    isSentryStarted = true;
    init({
      dsn,
      release: `app.smultron@${appVersion}`,
      // The native SDKs cache reports on disk, and ignore `beforeSend` and `transport`.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      // The defaults record requests and console output.
      defaultIntegrations: [
        reactNativeErrorHandlersIntegration(),
        createReactNativeRewriteFrames(),
        dedupeIntegration(),
      ],
      initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
      beforeSend: (event) => (consent ? scrubEvent(event) : null),
      transport: (options) => createConsentTransport(options, () => consent?.signal),
    });
  }

  return {
    setEnabled(isEnabled) {
      if (!isEnabled) {
        // Not Sentry.close(), which first sends what is pending.
        consent?.abort();
        consent = null;
        return;
      }

      consent ??= new AbortController();
      if (dsn && !isSentryStarted) {
        startSentry();
      }
    },

    reportError(error) {
      if (consent && isSentryStarted) {
        captureException(error);
      }
    },
  };
}
