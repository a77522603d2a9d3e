import {
  countPlacesByCategory,
  EMPTY_FILTERS,
  filterPlaces,
  hasActiveFilters,
  toggleCategory,
  toggleTag,
} from './placeFilters';

const DAYTIME_HOURS = {
  timezone: 'Europe/Stockholm',
  weekly: Array(7).fill([{ open: '10:00', close: '16:00' }]),
  seasons: [],
  exceptions: [],
};
const PLACES = [
  { id: 'cafe', category: 'fika', tags: ['dog', 'rain'], hours: DAYTIME_HOURS },
  { id: 'forest', category: 'nature_reserve', tags: ['dog'], hours: null },
  { id: 'barn', category: 'second_hand', tags: ['rain'], hours: DAYTIME_HOURS },
  { id: 'bakery', category: 'fika', tags: [], hours: null },
];

function getFilteredIds(filters, now = new Date('2027-07-09T12:00+02:00')) {
  return filterPlaces(PLACES, { ...EMPTY_FILTERS, ...filters }, now).map((place) => place.id);
}

describe('filterPlaces', () => {
  it('keeps every place without filters', () => {
    expect(getFilteredIds({})).toEqual(['cafe', 'forest', 'barn', 'bakery']);
  });

  it('requires every selected tag', () => {
    expect(getFilteredIds({ tags: ['dog', 'rain'] })).toEqual(['cafe']);
  });

  it('accepts any selected category', () => {
    expect(getFilteredIds({ categories: ['second_hand', 'nature_reserve'] })).toEqual([
      'forest',
      'barn',
    ]);
  });

  it('combines tags with categories', () => {
    expect(getFilteredIds({ tags: ['rain'], categories: ['fika'] })).toEqual(['cafe']);
  });

  it('excludes unknown hours from open now', () => {
    expect(getFilteredIds({ isOpenNow: true })).toEqual(['cafe', 'barn']);
  });

  it('excludes a place from open now at its closing minute', () => {
    expect(getFilteredIds({ isOpenNow: true }, new Date('2027-07-09T16:00+02:00'))).toEqual([]);
  });
});

it('removes a tag that is toggled twice', () => {
  expect(toggleTag(toggleTag(EMPTY_FILTERS, 'dog'), 'dog')).toEqual(EMPTY_FILTERS);
});

it.each([
  [EMPTY_FILTERS, false],
  [toggleTag(EMPTY_FILTERS, 'dog'), true],
  [toggleCategory(EMPTY_FILTERS, 'fika'), true],
  [{ ...EMPTY_FILTERS, isOpenNow: true }, true],
])('reports whether %j is active', (filters, expected) => {
  expect(hasActiveFilters(filters)).toBe(expected);
});

it('counts the places of each category', () => {
  expect(countPlacesByCategory(PLACES)).toEqual({ fika: 2, nature_reserve: 1, second_hand: 1 });
});
