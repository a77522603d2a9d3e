import fc from 'fast-check';

import { buildSearchIndex, searchPlaces } from './placeSearch';

function buildPlace(name, overrides = {}) {
  return { name, town: 'Lund', popularity: 50, ...overrides };
}

function searchNames(places, query) {
  const index = buildSearchIndex(places.map((place) => (place.name ? place : buildPlace(place))));

  return searchPlaces(index, query).map((place) => place.name);
}

describe('matching', () => {
  it.each(['Vaexjoe', 'vaxjo', 'VÄXJÖ', 'Væxjø', 'Växjö'.normalize('NFD')])(
    'finds Växjö for %s',
    (query) => {
      expect(searchNames(['Växjö domkyrka', 'Visby'], query)).toEqual(['Växjö domkyrka']);
    },
  );

  it('reads aa as å', () => {
    expect(searchNames(['Åre by', 'Visby'], 'aare')).toEqual(['Åre by']);
  });

  it('finds a name that really contains a digraph', () => {
    expect(searchNames(['Sjöeken', 'Visby'], 'oeken')).toEqual(['Sjöeken']);
  });

  it.each(['Gothenburg', 'Gotenburg', 'Gøteborg', 'gothen'])('finds Göteborg for %s', (query) => {
    const places = [buildPlace('Haga', { town: 'Göteborg' }), 'Visby'];

    expect(searchNames(places, query)).toEqual(['Haga']);
  });

  it('finds part of a compound', () => {
    expect(searchNames(['Gårdsbutik', 'Visby'], 'butik')).toEqual(['Gårdsbutik']);
  });

  it('finds terms in any order, across name and town', () => {
    const places = [buildPlace('Café Själsö', { town: 'Visby' }), 'Café Ariman'];

    expect(searchNames(places, 'visby cafe')).toEqual(['Café Själsö']);
  });

  it('treats punctuation as a separator', () => {
    expect(searchNames(['S:t Olofs källa', 'Visby'], '(s:t olof*')).toEqual(['S:t Olofs källa']);
  });

  it.each([
    ['a substitution', 'smugen'],
    ['a transposition', 'smgoen'],
    ['an omission', 'smgen'],
    ['an insertion', 'smoggen'],
    ['a wrong first letter', 'zmogen'],
    ['a wrong last letter', 'smogem'],
  ])('tolerates %s', (_description, query) => {
    expect(searchNames(['Smögen', 'Visby'], query)).toEqual(['Smögen']);
  });

  it('rejects two typos', () => {
    expect(searchNames(['Smögen'], 'snugen')).toEqual([]);
  });

  it('omits typo matches when something matches directly', () => {
    expect(searchNames(['Viby', 'Visby'], 'visby')).toEqual(['Visby']);
  });

  it.each(['', '   ', '🍓', '.*'])('returns nothing for %j', (query) => {
    expect(searchNames(['Visby'], query)).toEqual([]);
  });

  it('returns each place at most once, for any query', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (query) => {
        const names = searchNames(['Aaenäs', 'Smögen', 'Öland 12'], query);

        expect(new Set(names).size).toBe(names.length);
      }),
    );
  });
});

describe('ranking', () => {
  it('orders whole name, name prefix, word prefix, word part, then town', () => {
    const places = [
      buildPlace('Zornmuseet', { town: 'Mora', popularity: 100 }),
      buildPlace('Hedemora kyrka', { popularity: 90 }),
      buildPlace('Gamla Mora', { popularity: 80 }),
      buildPlace('Mora kaffestuga', { popularity: 70 }),
      buildPlace('Mora', { popularity: 1 }),
    ];

    expect(searchNames(places, 'mora')).toEqual(places.map((place) => place.name).reverse());
  });

  it.each([
    ['håbo', 'Håbo'],
    ['habo', 'Habo'],
  ])('puts the exact spelling of %s first', (query, expectedName) => {
    expect(searchNames(['Habo', 'Håbo'], query)[0]).toBe(expectedName);
  });

  it('breaks ties by popularity', () => {
    const places = [buildPlace('Café A', { popularity: 1 }), buildPlace('Café B')];

    expect(searchNames(places, 'cafe')).toEqual(['Café B', 'Café A']);
  });

  it('puts a typo in the name before a typo in the town', () => {
    const places = [buildPlace('Bryggan', { town: 'Smögen', popularity: 100 }), 'Smögen'];

    expect(searchNames(places, 'smugen')).toEqual(['Smögen', 'Bryggan']);
  });
});
