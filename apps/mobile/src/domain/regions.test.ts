import { searchRegions } from './regions';

const searchNames = (query: string) => searchRegions(query).map((region) => region.name);

it.each([
  ['Öland', 'Öland'],
  ['oland', 'Öland'],
  ['smaaland', 'Småland'],
  ['bohus', 'Bohuslän'],
  ['Schonen', 'Skåne'],
])('finds the region for %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

it.each(['', 'sm', 'land', 'öland café'])('finds no region for "%s"', (query) => {
  expect(searchNames(query)).toEqual([]);
});
