import { computeNearbyZoom, findNearbyPlaces, resolveNearbyOrigin } from './nearbyPlaces';

const ORIGIN = { lat: 58, lon: 15 };
const KM_PER_DEGREE = 111.195;

function buildPlacesAt(distancesKm) {
  return distancesKm.map((distanceKm) => ({
    name: `${distanceKm} km`,
    lat: ORIGIN.lat + distanceKm / KM_PER_DEGREE,
    lon: ORIGIN.lon,
  }));
}

describe('findNearbyPlaces', () => {
  it('returns the places within 50 km, closest first', () => {
    const { entries, isFallback } = findNearbyPlaces(buildPlacesAt([50.1, 49.9, 3]), ORIGIN);

    expect(entries.map(({ place }) => place.name)).toEqual(['3 km', '49.9 km']);
    expect(isFallback).toBe(false);
  });

  it('falls back to the 20 closest when nothing is within 50 km', () => {
    const distancesKm = Array.from({ length: 30 }, (_, index) => 89 - index);

    const { entries, isFallback } = findNearbyPlaces(buildPlacesAt(distancesKm), ORIGIN);

    expect(entries).toHaveLength(20);
    expect(entries[0].place.name).toBe('60 km');
    expect(isFallback).toBe(true);
  });

  it('reports no fallback for no places', () => {
    expect(findNearbyPlaces([], ORIGIN)).toEqual({ entries: [], isFallback: false });
  });
});

describe('resolveNearbyOrigin', () => {
  const town = { type: 'town', name: 'Visby', coordinates: { lat: 57.6, lon: 18.3 } };
  const userPosition = { lat: 59, lon: 18 };

  it('prefers a selected town to the user position', () => {
    expect(resolveNearbyOrigin(town, userPosition, ORIGIN)).toEqual(town);
  });

  it('prefers the user position to the map center', () => {
    expect(resolveNearbyOrigin(null, userPosition, ORIGIN).coordinates).toBe(userPosition);
  });

  it('uses the map center without a position', () => {
    expect(resolveNearbyOrigin(null, null, ORIGIN).coordinates).toBe(ORIGIN);
  });

  it('uses the map center when the user selected it', () => {
    expect(resolveNearbyOrigin({ type: 'mapCenter' }, userPosition, ORIGIN).type).toBe('mapCenter');
  });
});

describe('computeNearbyZoom', () => {
  it('zooms in further where places are denser', () => {
    const cityZoom = computeNearbyZoom(buildPlacesAt([...Array(12).fill(3), 40]), ORIGIN);
    const ruralZoom = computeNearbyZoom(buildPlacesAt([1, 10, 20, 30, 40]), ORIGIN);

    expect(cityZoom).toBeGreaterThan(ruralZoom);
  });

  it('zooms out no further than the Nearby radius', () => {
    expect(computeNearbyZoom(buildPlacesAt([5, 300]), ORIGIN)).toBeCloseTo(
      computeNearbyZoom(buildPlacesAt([5, 50]), ORIGIN),
    );
  });

  it('zooms out to the closest place when none is within the Nearby radius', () => {
    expect(computeNearbyZoom(buildPlacesAt([200]), ORIGIN)).toBeLessThan(
      computeNearbyZoom(buildPlacesAt([5, 50]), ORIGIN) - 1,
    );
  });

  it('returns a finite zoom for a place at the origin', () => {
    expect(computeNearbyZoom(buildPlacesAt([0]), ORIGIN)).toBeLessThan(13);
  });
});
