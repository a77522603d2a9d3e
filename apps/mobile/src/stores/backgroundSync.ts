import { ignoreRequestError } from '../api/errors';
import { connectRealtime, type RealtimeEvent } from '../api/realtime';
import type { Unsubscribe } from '../platform/types';
import type { Services } from './services';
import type { UserServices } from './userServices';

const RETRY_INTERVAL_MS = 30_000;

/**
 * Syncs a signed-in user's data now, on foreground, on reconnect and on live updates, and
 * retries unfinished work while the app is in the foreground.
 */
export function startBackgroundSync(services: Services, userServices: UserServices): Unsubscribe {
  const { platform, tokenManager, deviceStore, sessionStore, settingsStore } = services;
  const { userId, account, catalogueStore, listsStore, recentSearchesStore, queryClient } =
    userServices;
  let stopConnection: Unsubscribe | null = null;

  function syncAll(): void {
    void catalogueStore.getState().sync();
    void listsStore.getState().sync();
    void account.sync();
    void queryClient.invalidateQueries();
  }

  function retryUnfinishedWork(): void {
    const hasPendingPreferences = Object.keys(settingsStore.getState().pendingChanges).length > 0;
    const hasPendingEdits = listsStore.getState().pendingEditCount > 0;
    const hasFailedSync =
      catalogueStore.getState().syncError !== null || listsStore.getState().syncError !== null;

    if (hasFailedSync || hasPendingEdits || hasPendingPreferences) {
      syncAll();
    }
  }

  function handleEvent(event: RealtimeEvent): void {
    switch (event.type) {
      case 'ready':
        // Changes made before the connection opened were not announced.
        syncAll();
        break;
      case 'placesChanged':
        void catalogueStore.getState().sync();
        break;
      case 'listsChanged':
        void listsStore.getState().sync();
        break;
      case 'reviewsChanged':
        void queryClient.invalidateQueries({ queryKey: ['reviews', event.placeId] });
        break;
    }
  }

  function startConnection(): Unsubscribe {
    const retryTimer = setInterval(retryUnfinishedWork, RETRY_INTERVAL_MS);
    const disconnect = connectRealtime({
      apiUrl: platform.config.apiUrl,
      openSocket: platform.network.openSocket,
      getSessionToken: () => tokenManager.getSessionToken(userId),
      onUnauthorized: (token) => void tokenManager.refresh(token).catch(ignoreRequestError),
      onEvent: handleEvent,
    });

    return () => {
      clearInterval(retryTimer);
      disconnect();
    };
  }

  function updateConnection(): void {
    const { isOnline, isForeground } = deviceStore.getState();
    const { status, user } = sessionStore.getState();
    const shouldConnect = isOnline && isForeground && status === 'signedIn' && user?.id === userId;

    if (shouldConnect && !stopConnection) {
      stopConnection = startConnection();
      syncAll();
    } else if (!shouldConnect) {
      stopConnection?.();
      stopConnection = null;
    }
  }

  void listsStore.getState().load();
  void recentSearchesStore.getState().load();
  updateConnection();
  if (!stopConnection) {
    // Offline, the first sync still reads the cache.
    syncAll();
  }

  const subscriptions = [
    userServices.savedPlacesStore.getState().startListening(),
    deviceStore.subscribe(updateConnection),
    sessionStore.subscribe(updateConnection),
    sessionStore.subscribe(({ status }) => {
      if (status === 'deleted') {
        account.eraseDeletedAccount().catch(platform.crashReporter.reportError);
      }
    }),
    settingsStore.subscribe(({ pendingChanges }, previousState) => {
      const hasChanges = Object.keys(pendingChanges).length > 0;
      if (hasChanges && pendingChanges !== previousState.pendingChanges) {
        void account.sync();
      }
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopConnection?.();
  };
}
