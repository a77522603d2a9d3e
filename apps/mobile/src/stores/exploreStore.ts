import { createStore, type StoreApi } from 'zustand/vanilla';

import { SWEDEN_BOUNDS, computeDistanceKm, type Coordinates } from '../domain/geo';
import type { OriginSelection } from '../domain/nearbyPlaces';
import { EMPTY_FILTERS, type PlaceFilters } from '../domain/placeFilters';
import { computeRegionViewpoint, type Region } from '../domain/regions';
import type { MapCamera, MapViewpoint } from '../platform/map';

export const EXPLORE_TABS = ['nearby', 'popular', 'gems'] as const;
export type ExploreTab = (typeof EXPLORE_TABS)[number];

export const INITIAL_CAMERA: MapCamera = { bounds: SWEDEN_BOUNDS };

/** The center of `SWEDEN_BOUNDS` on a Mercator map. */
const INITIAL_MAP_CENTER: Coordinates = { lat: 62.96, lon: 17.55 };

// Resizing the sheet reports the same center with rounding noise.
const MIN_CENTER_CHANGE_KM = 0.01;

export interface ExploreState {
  filters: PlaceFilters;
  tab: ExploreTab;
  originSelection: OriginSelection | null;
  /** Where the app last sent the map. Gestures change only `mapCenter`. */
  camera: MapCamera;
  mapCenter: Coordinates;
  setFilters(filters: PlaceFilters): void;
  selectTab(tab: ExploreTab): void;
  setMapCenter(mapCenter: Coordinates): void;
  /** Moves the map to the town and makes it Nearby's origin. */
  showTown(name: string, viewpoint: MapViewpoint): void;
  /** Frames the region and lists its places under Nearby. */
  showRegion(region: Region): void;
  /** Moves the map to the user's position and clears the selected origin. */
  showUserPosition(viewpoint: MapViewpoint): void;
  selectOrigin(originSelection: OriginSelection | null): void;
  showSweden(): void;
}

export type ExploreStore = StoreApi<ExploreState>;

export function createExploreStore(): ExploreStore {
  return createStore<ExploreState>((set, get) => ({
    filters: EMPTY_FILTERS,
    tab: 'nearby',
    originSelection: null,
    camera: INITIAL_CAMERA,
    mapCenter: INITIAL_MAP_CENTER,

    setFilters: (filters) => set({ filters }),
    selectTab: (tab) => set({ tab }),
    selectOrigin: (originSelection) => set({ originSelection }),

    setMapCenter(mapCenter) {
      if (computeDistanceKm(get().mapCenter, mapCenter) >= MIN_CENTER_CHANGE_KM) {
        set({ mapCenter });
      }
    },

    showTown(name, viewpoint) {
      set({
        tab: 'nearby',
        originSelection: { type: 'town', name, coordinates: viewpoint.center },
        camera: viewpoint,
        mapCenter: viewpoint.center,
      });
    },

    showRegion(region) {
      const viewpoint = computeRegionViewpoint(region);

      set({
        tab: 'nearby',
        originSelection: { type: 'region', ...region, coordinates: viewpoint.center },
        camera: viewpoint,
        mapCenter: viewpoint.center,
      });
    },

    showUserPosition(viewpoint) {
      set({ originSelection: null, camera: viewpoint, mapCenter: viewpoint.center });
    },

    showSweden() {
      set({
        originSelection: null,
        camera: { bounds: SWEDEN_BOUNDS },
        mapCenter: INITIAL_MAP_CENTER,
      });
    },
  }));
}
