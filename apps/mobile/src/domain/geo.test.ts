import { computeBounds, computeDistanceKm, SWEDEN_BOUNDS } from './geo';

const STOCKHOLM = { lat: 59.3293, lon: 18.0686 };
const GOTHENBURG = { lat: 57.7089, lon: 11.9746 };

describe('computeDistanceKm', () => {
  it('returns the great-circle distance from Stockholm to Gothenburg', () => {
    expect(computeDistanceKm(STOCKHOLM, GOTHENBURG)).toBeCloseTo(397, 0);
  });

  it('returns zero for identical coordinates', () => {
    expect(computeDistanceKm(STOCKHOLM, STOCKHOLM)).toBe(0);
  });

  it('returns half the circumference for antipodes', () => {
    expect(computeDistanceKm({ lat: 60, lon: 15 }, { lat: -60, lon: -165 })).toBeCloseTo(20015, 0);
  });
});

describe('computeBounds', () => {
  it('returns the extremes of the points', () => {
    expect(computeBounds([STOCKHOLM, GOTHENBURG])).toEqual({
      south: 57.7089,
      west: 11.9746,
      north: 59.3293,
      east: 18.0686,
    });
  });

  it('returns the bounds of Sweden for no points', () => {
    expect(computeBounds([])).toBe(SWEDEN_BOUNDS);
  });
});
