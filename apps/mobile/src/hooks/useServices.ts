import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Place } from '../api/types';
import type { PlatformAdapters } from '../platform/types';
import type { CatalogueState } from '../stores/catalogueStore';
import type { FeedbackState } from '../stores/feedbackStore';
import type { Services } from '../stores/services';
import type { SessionState } from '../stores/sessionStore';
import type { SettingsState } from '../stores/settingsStore';
import type { UserServices } from '../stores/userServices';

export const ServicesContext = createContext<Services | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext.');
  }
  return services;
}

export function useUserServices(): UserServices {
  const userServices = useContext(UserServicesContext);
  if (!userServices) {
    throw new Error('useUserServices was called while no user is signed in.');
  }
  return userServices;
}

export function usePlatform(): PlatformAdapters {
  return useServices().platform;
}

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useServices().sessionStore, selector);
}

export function useSettings<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useServices().settingsStore, selector);
}

export function useIsOnline(): boolean {
  return useStore(useServices().deviceStore, (state) => state.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useServices().deviceStore, (state) => state.isForeground);
}

export function useFeedback(): Pick<FeedbackState, 'showToast' | 'confirm'> {
  return useStore(
    useServices().feedbackStore,
    useShallow(({ showToast, confirm }) => ({ showToast, confirm })),
  );
}

export function useCatalogue<Value>(selector: (state: CatalogueState) => Value): Value {
  return useStore(useUserServices().catalogueStore, selector);
}

export function usePlace(placeId: string): Place | undefined {
  return useCatalogue((state) => state.placesById.get(placeId));
}
