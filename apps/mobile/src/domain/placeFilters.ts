import type { Category, Place, Tag } from '../api/types';
import { getOpenStatusAt } from './openingHours';
import { toStockholmTime } from './stockholmTime';

export interface PlaceFilters {
  /** A place needs all of these. */
  tags: readonly Tag[];
  /** A place needs one of these. Empty allows every category. */
  categories: readonly Category[];
  isOpenNow: boolean;
}

export const CATEGORIES: readonly Category[] = [
  'farm_shop',
  'second_hand',
  'fika',
  'nature_reserve',
  'village',
  'other',
];

export const EMPTY_FILTERS: PlaceFilters = { tags: [], categories: [], isOpenNow: false };

export function hasActiveFilters(filters: PlaceFilters): boolean {
  return filters.tags.length > 0 || filters.categories.length > 0 || filters.isOpenNow;
}

/** Returns the places that pass `filters`, in their original order. Unknown hours are not open. */
export function filterPlaces(places: readonly Place[], filters: PlaceFilters, now: Date): Place[] {
  const { tags, categories, isOpenNow } = filters;
  const time = toStockholmTime(now);

  return places.filter(
    (place) =>
      (categories.length === 0 || categories.includes(place.category)) &&
      tags.every((tag) => place.tags.includes(tag)) &&
      (!isOpenNow || getOpenStatusAt(place.hours, time) === 'open'),
  );
}

export function toggleTag(filters: PlaceFilters, tag: Tag): PlaceFilters {
  return { ...filters, tags: toggleItem(filters.tags, tag) };
}

export function toggleCategory(filters: PlaceFilters, category: Category): PlaceFilters {
  return { ...filters, categories: toggleItem(filters.categories, category) };
}

export function countPlacesByCategory(places: readonly Place[]): Partial<Record<Category, number>> {
  const counts: Partial<Record<Category, number>> = {};

  for (const { category } of places) {
    counts[category] = (counts[category] ?? 0) + 1;
  }

  return counts;
}

function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
