import fc from 'fast-check';

import { computeLegs, type RoutePoint, sumLegs } from './legs';
import { optimizeStopOrder } from './routeOptimization';

/** Coordinates come from a coarse grid, so that ties and identical points occur. */
function generateStops(minLength: number, maxLength: number): fc.Arbitrary<RoutePoint[]> {
  return fc
    .array(fc.tuple(fc.nat(40), fc.nat(20)), { minLength, maxLength, size: 'max' })
    .map((cells) =>
      cells.map(([row, column], index) => ({
        id: `${index}`,
        lat: 56 + row / 4,
        lon: 12 + column / 4,
      })),
    );
}

function computeTotalKm(stops: RoutePoint[]): number {
  return sumLegs(computeLegs(stops)).km;
}

function listPermutations<Item>(items: Item[]): Item[][] {
  return items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
      );
}

function assertForStops(stops: fc.Arbitrary<RoutePoint[]>, check: (stops: RoutePoint[]) => void) {
  fc.assert(fc.property(stops, check), { seed: 7, numRuns: 30 });
}

it('returns every stop once', () => {
  assertForStops(generateStops(0, 50), (stops) => {
    const result = optimizeStopOrder(stops).sort((first, second) => +first.id - +second.id);

    expect(result).toEqual(stops);
  });
});

it('keeps the first stop first', () => {
  assertForStops(generateStops(1, 50), (stops) => {
    expect(optimizeStopOrder(stops)[0]).toBe(stops[0]);
  });
});

it('never returns a longer route', () => {
  assertForStops(generateStops(0, 50), (stops) => {
    const optimizedStops = optimizeStopOrder(stops);

    expect(computeTotalKm(optimizeStopOrder(optimizedStops))).toBeLessThanOrEqual(
      computeTotalKm(optimizedStops),
    );
  });
});

it('matches an exhaustive search for short lists', () => {
  assertForStops(generateStops(3, 7), ([start, ...others]) => {
    const lengths = listPermutations(others).map((order) => computeTotalKm([start, ...order]));

    expect(computeTotalKm(optimizeStopOrder([start, ...others]))).toBeCloseTo(Math.min(...lengths));
  });
});

it('sorts 50 shuffled stops on a straight road', () => {
  const stops = Array.from({ length: 50 }, (_, index) => ({
    lat: 56 + ((index * 17) % 50) / 10,
    lon: 15,
  }));

  expect(optimizeStopOrder(stops)).toEqual(
    [...stops].sort((first, second) => first.lat - second.lat),
  );
});

it('keeps the current order when another is only as short', () => {
  const stops = [57, 58, 56].map((lat) => ({ lat, lon: 15 }));

  expect(optimizeStopOrder(stops)).toEqual(stops);
});
