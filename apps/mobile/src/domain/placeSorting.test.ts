import fc from 'fast-check';

import { sortByDistance, sortByPopularity } from './placeSorting';

const getNames = (places) => places.map((place) => place.name);

describe('sortByPopularity', () => {
  it('puts the most popular place first', () => {
    const places = [
      { name: 'Abisko', popularity: 10 },
      { name: 'Visby', popularity: 90 },
    ];

    expect(getNames(sortByPopularity(places))).toEqual(['Visby', 'Abisko']);
  });

  it('breaks ties in Swedish alphabetical order', () => {
    const places = ['Öland', 'Älmhult', 'Zinkgruvan', 'Åre', 'abisko'].map((name) => ({
      name,
      popularity: 50,
    }));

    expect(getNames(sortByPopularity(places)).join()).toBe('abisko,Zinkgruvan,Åre,Älmhult,Öland');
  });

  it('orders names as the Swedish collator of ICU does', () => {
    const nameArbitrary = fc.string({ unit: fc.constantFrom(...'aAoOzZåÅäÄöÖé 1'), maxLength: 6 });
    const collator = new Intl.Collator('sv', { sensitivity: 'base' });

    fc.assert(
      fc.property(fc.array(nameArbitrary), (names) => {
        const places = names.map((name) => ({ name, popularity: 50 }));

        expect(getNames(sortByPopularity(places))).toEqual([...names].sort(collator.compare));
      }),
    );
  });

  it('leaves its argument unchanged', () => {
    const places = [
      { name: 'B', popularity: 1 },
      { name: 'A', popularity: 2 },
    ];

    sortByPopularity(places);

    expect(getNames(places)).toEqual(['B', 'A']);
  });
});

describe('sortByDistance', () => {
  it('puts the closest place first, and breaks ties by name', () => {
    const places = [
      { name: 'Far', lat: 59, lon: 15 },
      { name: 'Östra', lat: 58.1, lon: 15 },
      { name: 'Västra', lat: 58.1, lon: 15 },
    ];

    const entries = sortByDistance(places, { lat: 58, lon: 15 });

    expect(entries.map(({ place }) => place.name)).toEqual(['Västra', 'Östra', 'Far']);
  });
});
