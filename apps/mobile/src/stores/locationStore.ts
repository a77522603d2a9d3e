import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinates } from '../domain/geo';
import { isInSweden } from '../domain/swedenBoundary';
import type { LocationService } from '../platform/location';

export type LocationStatus =
  'unknown' | 'requestable' | 'blocked' | 'located' | 'abroad' | 'unavailable';

export interface LocationState {
  status: LocationStatus;
  /** The last known position. It is null abroad, and is never stored or sent. */
  position: Coordinates | null;
  isLocating: boolean;
  /** Updates the position if permission is granted. It never prompts and never rejects. */
  refresh(): Promise<void>;
  /** Like `refresh`, but prompts for permission if necessary. Resolves with the new status. */
  locate(): Promise<LocationStatus>;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore({ location }: { location: LocationService }): LocationStore {
  return createStore<LocationState>((set, get) => {
    async function updatePosition(shouldPrompt: boolean): Promise<void> {
      const permission = await (shouldPrompt
        ? location.requestPermission()
        : location.getPermission());

      if (permission !== 'granted') {
        // Android reveals a blocked permission only to a request, so a check must not undo it.
        const isStillBlocked = !shouldPrompt && get().status === 'blocked';
        set({ status: isStillBlocked ? 'blocked' : permission, position: null });
        return;
      }

      set({ isLocating: true });
      const position = await location.getPosition();

      set(
        isInSweden(position)
          ? { status: 'located', position }
          : { status: 'abroad', position: null },
      );
    }

    async function updateStatus(shouldPrompt: boolean): Promise<LocationStatus> {
      try {
        await updatePosition(shouldPrompt);
      } catch {
        set({ status: 'unavailable' });
      }
      set({ isLocating: false });

      return get().status;
    }

    return {
      status: 'unknown',
      position: null,
      isLocating: false,
      locate: () => updateStatus(true),

      async refresh() {
        if (!get().isLocating) {
          await updateStatus(false);
        }
      },
    };
  });
}
