import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from './geo';
import { computeLegs, sumLegs } from './legs';

const vaxjo = { id: 'vaxjo', lat: 56.8777, lon: 14.8091 };
const kalmar = { id: 'kalmar', lat: 56.6634, lon: 16.3568 };
const borgholm = { id: 'borgholm', lat: 56.8793, lon: 16.6563 };

it.each([56, 57])('returns 91 km and 78 minutes for 70 km north from latitude %d', (lat) => {
  const northLat = lat + 70 / EARTH_RADIUS_KM / RADIANS_PER_DEGREE;

  const legs = computeLegs([
    { id: 'south', lat, lon: 15 },
    { id: 'north', lat: northLat, lon: 15 },
  ]);

  expect(legs).toEqual([
    { fromPlaceId: 'south', toPlaceId: 'north', km: expect.closeTo(91, 6), minutes: 78 },
  ]);
});

it('rounds each leg up to whole minutes', () => {
  expect(computeLegs([borgholm, vaxjo, kalmar])).toMatchObject([
    { km: expect.closeTo(145.9, 1), minutes: 126 },
    { km: expect.closeTo(126.4, 1), minutes: 109 },
  ]);
});

it.each([[[]], [[kalmar]]])('returns no legs for fewer than two places', (places) => {
  expect(computeLegs(places)).toEqual([]);
});

it('returns an empty leg between identical coordinates', () => {
  expect(computeLegs([kalmar, { ...kalmar, id: 'cafe' }])).toMatchObject([{ km: 0, minutes: 0 }]);
});

it('totals the rounded minutes that the legs show', () => {
  expect(sumLegs(computeLegs([borgholm, vaxjo, kalmar])).minutes).toBe(126 + 109);
});
