import { QueryClient } from '@tanstack/react-query';

import { createApiClient, readResponse, type ApiClient } from '../api/client';
import { ignoreRequestError } from '../api/errors';
import type { ReviewFields } from '../api/reviews';
import { createUserTransport } from '../api/tokenManager';
import type { Schemas } from '../api/types';
import { createAccountActions, type AccountActions } from './accountActions';
import { createCatalogueStore, type CatalogueStore } from './catalogueStore';
import { createExploreStore, type ExploreStore } from './exploreStore';
import { createListsStore, type ListsStore } from './listsStore';
import { createLocationStore, type LocationStore } from './locationStore';
import { createRecentSearchesStore, type RecentSearchesStore } from './recentSearchesStore';
import { createSavedPlacesStore, type SavedPlacesStore } from './savedPlacesStore';
import { hasUsageConsent, type Services } from './services';
import { createUserStorage } from './storage';

/** What belongs to one user. It survives an expired session, and ends with a sign-out. */
export interface UserServices {
  userId: string;
  /** Sends every request as this user. */
  api: ApiClient;
  queryClient: QueryClient;
  account: AccountActions;
  catalogueStore: CatalogueStore;
  exploreStore: ExploreStore;
  listsStore: ListsStore;
  locationStore: LocationStore;
  recentSearchesStore: RecentSearchesStore;
  savedPlacesStore: SavedPlacesStore;
  /** By place id, the review that the user was writing when the session expired. */
  reviewDrafts: Map<string, ReviewFields>;
  /** Sends a usage event if the user consents. Events are never stored or retried. */
  trackUsage(name: Schemas['UsageEventName']): void;
}

export function createUserServices(services: Services, userId: string): UserServices {
  const { platform, transport, tokenManager, onStorageError } = services;
  const api = createApiClient(
    platform.config.apiUrl,
    createUserTransport(transport, tokenManager, userId),
  );
  const storage = createUserStorage(platform.storage, userId);

  const { reportError } = platform.crashReporter;
  const catalogueStore = createCatalogueStore({ api, storage, reportError, onStorageError });
  const listsStore = createListsStore({ api, storage, reportError, onStorageError });

  return {
    userId,
    api,
    queryClient: new QueryClient({
      defaultOptions: {
        // A request fails at once while offline, so that screens show the cause and a retry.
        queries: { networkMode: 'always', retry: false, gcTime: Infinity },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
    }),
    account: createAccountActions(services, api, storage),
    catalogueStore,
    exploreStore: createExploreStore(),
    listsStore,
    locationStore: createLocationStore({ location: platform.location }),
    recentSearchesStore: createRecentSearchesStore({ storage, onStorageError }),
    savedPlacesStore: createSavedPlacesStore({
      platform,
      storage,
      catalogueStore,
      listsStore,
      onStorageError,
    }),
    reviewDrafts: new Map(),

    trackUsage(name) {
      if (hasUsageConsent(services)) {
        const body = { events: [{ name }] };
        readResponse(api.POST('/usage-events', { body })).catch(ignoreRequestError);
      }
    },
  };
}
