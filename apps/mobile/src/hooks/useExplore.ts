import { useStore } from 'zustand';

import type { ExploreState } from '../stores/exploreStore';
import type { LocationState } from '../stores/locationStore';
import { useUserServices } from './useServices';

export function useExplore<Value>(selector: (state: ExploreState) => Value): Value {
  return useStore(useUserServices().exploreStore, selector);
}

export function useLocation<Value>(selector: (state: LocationState) => Value): Value {
  return useStore(useUserServices().locationStore, selector);
}
