import { addsBridgeCrossing, findDetours } from './alongTheWay';
import { computeLegs, sumLegs } from './legs';

const south = { id: 'south', lat: 57, lon: 15 };
const middle = { id: 'middle', lat: 58, lon: 15 };
const north = { id: 'north', lat: 59, lon: 15 };
const route = [south, middle, north];

const langeErik = { id: 'lange-erik', lat: 57.3669, lon: 17.0969 };
const klintehamn = { id: 'klintehamn', lat: 57.3867, lon: 18.2037 };
const visby = { id: 'visby', lat: 57.6348, lon: 18.2948 };

it('ranks places by the minutes that they add', () => {
  const far = { id: 'far', lat: 57.5, lon: 15.8 };
  const near = { id: 'near', lat: 58.5, lon: 15.2 };

  expect(findDetours(route, [far, near]).map((detour) => detour.place)).toEqual([near, far]);
});

it('inserts a place into the leg where it costs least', () => {
  const [detour] = findDetours(route, [{ id: 'cafe', lat: 58.5, lon: 15.2 }]);

  expect(detour).toMatchObject({ previousStop: middle, nextStop: north });
});

it('reports the exact growth of the total time', () => {
  const cafe = { id: 'cafe', lat: 58.5, lon: 15.6 };
  const expectedMinutes =
    sumLegs(computeLegs([south, middle, cafe, north])).minutes -
    sumLegs(computeLegs(route)).minutes;

  expect(findDetours(route, [cafe])[0].addedMinutes).toBe(expectedMinutes);
});

it('appends a place that lies beyond the last stop', () => {
  const [detour] = findDetours(route, [{ id: 'cafe', lat: 59.2, lon: 15 }]);

  expect(detour).toMatchObject({ previousStop: north, nextStop: null });
});

it('omits places that are already stops', () => {
  expect(findDetours(route, [middle])).toEqual([]);
});

it('omits places that add more than 90 minutes', () => {
  expect(findDetours(route, [{ id: 'remote', lat: 61, lon: 15 }])).toEqual([]);
});

it('omits places across a ferry', () => {
  expect(findDetours([langeErik], [klintehamn])).toEqual([]);
});

it('includes places on an island that the route already visits', () => {
  expect(findDetours([langeErik, visby], [klintehamn])).toHaveLength(1);
});

it('returns nothing for an empty route', () => {
  expect(findDetours([], [middle])).toEqual([]);
});

it.each([
  ['adds', [langeErik], true],
  ['does not add', [langeErik, { id: 'kalmar', lat: 56.658, lon: 16.3552 }], false],
])('reports that a mainland place %s a bridge crossing', (_description, stops, expectedResult) => {
  const [detour] = findDetours(stops, [{ id: 'figeholm', lat: 57.3735, lon: 16.5535 }]);

  expect(addsBridgeCrossing(detour)).toBe(expectedResult);
});
