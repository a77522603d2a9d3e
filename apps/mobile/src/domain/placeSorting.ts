import type { Place } from '../api/types';
import { computeDistanceKm, type Coordinates } from './geo';

// The three code points after "z" stand in for å, ä and ö.
const SWEDISH_LETTER_KEYS: Record<string, string> = { å: '{', ä: '|', æ: '|', ö: '}', ø: '}' };

/**
 * Returns a key that orders names as the Swedish alphabet does, in every interface language.
 * On Hermes, `Intl.Collator` depends on the phone's locale data and calls native code each time.
 */
function getCollationKey(name: string): string {
  return name
    .normalize('NFC')
    .toLowerCase()
    .replace(
      /[À-ſ]/g,
      (letter) => SWEDISH_LETTER_KEYS[letter] ?? letter.normalize('NFD').charAt(0),
    );
}

function compareKeys(first: string, second: string): number {
  if (first === second) {
    return 0;
  }

  return first < second ? -1 : 1;
}

/** Returns `places` by descending popularity, with ties in name order. */
export function sortByPopularity(places: readonly Place[]): Place[] {
  return places
    .map((place) => ({ place, nameKey: getCollationKey(place.name) }))
    .sort(
      (first, second) =>
        second.place.popularity - first.place.popularity ||
        compareKeys(first.nameKey, second.nameKey),
    )
    .map(({ place }) => place);
}

export interface PlaceDistance {
  place: Place;
  distanceKm: number;
}

/** Returns `places` by ascending distance from `origin`, with ties in name order. */
export function sortByDistance(places: readonly Place[], origin: Coordinates): PlaceDistance[] {
  return places
    .map((place) => ({ place, distanceKm: computeDistanceKm(origin, place) }))
    .sort(
      (first, second) =>
        first.distanceKm - second.distanceKm ||
        compareKeys(getCollationKey(first.place.name), getCollationKey(second.place.name)),
    );
}
