import { useLists } from './useLists';

export function useIsPlaceSaved(placeId: string): boolean {
  return useLists((state) => state.savedPlaceIds.has(placeId));
}
