import {
  captureException,
  createReactNativeRewriteFrames,
  dedupeIntegration,
  defaultStackParser,
  ReactNativeClient,
  reactNativeErrorHandlersIntegration,
  setCurrentClient,
} from '../../../treeShaken/sentry';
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

  // Not Sentry.init(), which bundles every default integration, including tracing and replay.
  function startSentry(): void {
    const client = new ReactNativeClient({
      dsn,
      release: `app.smultron@${appVersion}`,
      environment: __DEV__ ? 'development' : 'production',
      // The native SDKs cache reports on disk, and ignore `beforeSend` and `transport`.
      enableNative: false,
      autoInitializeNativeSdk: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      stackParser: defaultStackParser,
      integrations: [
        reactNativeErrorHandlersIntegration(),
        createReactNativeRewriteFrames(),
        dedupeIntegration(),
      ],
      beforeSend: (event) => (consent ? scrubEvent(event) : null),
      transport: (options) => createConsentTransport(options, () => consent?.signal),
    });

    setCurrentClient(client);
    client.init();
    isSentryStarted = true;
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
