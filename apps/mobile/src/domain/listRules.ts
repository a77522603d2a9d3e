import type { TripList } from '../api/types';

export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_PLACES_PER_LIST = 50;
export const MAX_LISTS_PER_USER = 100;

type ListNameError = 'nameEmpty' | 'nameTooLong' | 'nameTaken';

/** Replaces whitespace, control characters and lone surrogates, which the server refuses. */
export function normalizeListName(name: string): string {
  return name
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Approximates Unicode case folding, which JavaScript lacks: "ß", "ẞ" and "SS" are equal. */
export function getListNameKey(name: string): string {
  return normalizeListName(name).toLowerCase().toUpperCase();
}

/** Counts code points, as the server does. */
export function getListNameLength(name: string): number {
  return Array.from(normalizeListName(name)).length;
}

export function validateListName(
  name: string,
  otherLists: readonly Pick<TripList, 'name'>[],
): ListNameError | null {
  const length = getListNameLength(name);
  if (length === 0) {
    return 'nameEmpty';
  }
  if (length > MAX_LIST_NAME_LENGTH) {
    return 'nameTooLong';
  }

  const nameKey = getListNameKey(name);
  return otherLists.some((list) => getListNameKey(list.name) === nameKey) ? 'nameTaken' : null;
}

export function containsPlace(list: Pick<TripList, 'items'>, placeId: string): boolean {
  return list.items.some((item) => item.placeId === placeId);
}

export function isListFull(list: Pick<TripList, 'items'>): boolean {
  return list.items.length >= MAX_PLACES_PER_LIST;
}
