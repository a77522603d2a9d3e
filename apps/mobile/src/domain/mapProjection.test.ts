import { SWEDEN_BOUNDS } from './geo';
import { computeZoom, fitBounds, projectCoordinates } from './mapProjection';

describe('fitBounds', () => {
  it('fills the height with bounds that are taller than wide', () => {
    const { zoom } = fitBounds(SWEDEN_BOUNDS, { width: 400, height: 300 }, 12);

    const top = projectCoordinates({ lat: SWEDEN_BOUNDS.north, lon: 0 }).y;
    const bottom = projectCoordinates({ lat: SWEDEN_BOUNDS.south, lon: 0 }).y;
    expect((bottom - top) * 2 ** zoom).toBeCloseTo(300);
  });

  it('centers on the projected middle, which is north of the mean latitude', () => {
    const { center } = fitBounds(SWEDEN_BOUNDS, { width: 400, height: 300 }, 12);

    expect(center.lat).toBeCloseTo(62.96, 1);
  });

  it('returns maxZoom for a single point', () => {
    const bounds = { south: 58, north: 58, west: 12, east: 12 };

    expect(fitBounds(bounds, { width: 400, height: 300 }, 12).zoom).toBe(12);
  });

  it('returns a finite zoom when the padding leaves no room', () => {
    expect(fitBounds(SWEDEN_BOUNDS, { width: 400, height: -20 }, 12).zoom).not.toBeNaN();
  });
});

it('computes zoom 0 when the equator spans 512 points', () => {
  expect(computeZoom(0, 40_030, 512)).toBeCloseTo(0);
});
