import type { i18n as I18n } from 'i18next';

import { createApiClient, type ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';
import { createTokenManager, type TokenManager } from '../api/tokenManager';
import { createTransport, type Transport } from '../api/transport';
import { resolveLanguage } from '../domain/languages';
import { createI18n } from '../i18n/createI18n';
import type { PlatformAdapters, Unsubscribe } from '../platform/types';
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createFeedbackStore, type FeedbackStore } from './feedbackStore';
import { createLinkStore, type LinkStore } from './linkStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** What lives as long as the app. See UserServices for what belongs to one user. */
export interface Services {
  platform: PlatformAdapters;
  i18n: I18n;
  transport: Transport;
  /** Sends no credentials. */
  publicApi: ApiClient;
  tokenManager: TokenManager;
  deviceStore: DeviceStore;
  feedbackStore: FeedbackStore;
  linkStore: LinkStore;
  sessionStore: SessionStore;
  settingsStore: SettingsStore;
  /** Tells the user that a write to the phone's storage failed. */
  onStorageError(error: unknown): void;
}

const STORAGE_WARNING_INTERVAL_MS = 60_000;

export function createServices(platform: PlatformAdapters): Services {
  const { storage, keychain, crashReporter } = platform;
  const i18n = createI18n(resolveLanguage('system', platform.getLanguageTags()));
  const feedbackStore = createFeedbackStore();
  let storageWarnedAt = 0;

  function onStorageError(error: unknown): void {
    crashReporter.reportError(error);
    if (Date.now() - storageWarnedAt > STORAGE_WARNING_INTERVAL_MS) {
      storageWarnedAt = Date.now();
      feedbackStore.getState().showToast({ message: i18n.t('errors.storageFull') });
    }
  }

  const transport = createTransport(platform.network.fetch);
  const publicApi = createApiClient(platform.config.apiUrl, transport);
  const tokenManager = createTokenManager({
    keychain,
    publicApi,
    onSessionRejected: (error) =>
      hasErrorCode(error, 'account_deleted')
        ? sessionStore.getState().markAccountDeleted()
        : sessionStore.getState().expireSession(),
  });
  const sessionStore = createSessionStore({ storage, tokenManager, onStorageError });

  return {
    platform,
    i18n,
    transport,
    publicApi,
    tokenManager,
    deviceStore: createDeviceStore(platform),
    feedbackStore,
    linkStore: createLinkStore({ platform, publicApi, tokenManager, sessionStore, onStorageError }),
    sessionStore,
    settingsStore: createSettingsStore(storage, onStorageError),
    onStorageError,
  };
}

export function hasUsageConsent({ sessionStore, settingsStore }: Services): boolean {
  const { status, user } = sessionStore.getState();
  const { ownerId, preferences } = settingsStore.getState();

  return status === 'signedIn' && ownerId === user?.id && preferences.shareUsage;
}

/** Connects the stores to each other and to the device, and restores the stored session. */
export function startServices(services: Services): Unsubscribe {
  const { platform, i18n, deviceStore, feedbackStore, linkStore, sessionStore, settingsStore } =
    services;

  function applySettings(): void {
    const { language } = settingsStore.getState().preferences;
    const resolvedLanguage = resolveLanguage(language, platform.getLanguageTags());

    if (resolvedLanguage !== i18n.language) {
      void i18n.changeLanguage(resolvedLanguage);
    }
    platform.crashReporter.setEnabled(hasUsageConsent(services));
  }

  const sessionRestored = settingsStore
    .getState()
    .load()
    .finally(sessionStore.getState().restore)
    .catch(platform.crashReporter.reportError);

  const subscriptions = [
    deviceStore.getState().startListening(),
    linkStore.getState().startListening(sessionRestored),
    settingsStore.subscribe(applySettings),
    // The system language can change while the app is in the background.
    deviceStore.subscribe(applySettings),
    sessionStore.subscribe(({ user }, previousState) => {
      if (user && user !== previousState.user) {
        settingsStore.getState().adoptAccount(user);
      }
      applySettings();
    }),
    // A confirmation or an undo offer acts for the user to whom it was shown.
    sessionStore.subscribe(({ status, user }, previousState) => {
      const isSameSession = status === 'signedIn' && user?.id === previousState.user?.id;
      if (previousState.status === 'signedIn' && !isSameSession) {
        feedbackStore.getState().answerConfirmation(false);
        feedbackStore.getState().dismissToast();
      }
    }),
  ];

  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
