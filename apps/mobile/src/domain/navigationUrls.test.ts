import { buildNavigationUrl, getDestination } from './navigationUrls';

const VISBY = { lat: 57.6348, lon: 18.2948 };

describe('buildNavigationUrl', () => {
  it.each([
    [
      'google',
      'https://www.google.com/maps/dir/?api=1&destination=57.6348,18.2948&travelmode=driving',
    ],
    ['apple', 'https://maps.apple.com/directions?destination=57.6348,18.2948&mode=driving'],
    ['waze', 'https://waze.com/ul?ll=57.6348,18.2948&navigate=yes'],
  ] as const)('builds an HTTPS link without an origin for %s', (app, expectedUrl) => {
    expect(decodeURIComponent(buildNavigationUrl(app, VISBY))).toBe(expectedUrl);
  });

  it.each([
    ['17.7.2', 'daddr='],
    ['18.3', 'daddr='],
    ['18.4', 'destination='],
    ['18.10', 'destination='],
    ['26', 'destination='],
  ])('on iOS %s passes the Apple Maps destination as %s', (iosVersion, expectedParameter) => {
    expect(buildNavigationUrl('apple', VISBY, iosVersion)).toContain(expectedParameter);
  });
});

describe('getDestination', () => {
  it('prefers the parking position', () => {
    const parking = { lat: 57.64, lon: 18.3 };

    expect(getDestination({ ...VISBY, parking })).toEqual(parking);
  });

  it('falls back to the position of the place', () => {
    expect(getDestination({ ...VISBY, parking: null })).toEqual(VISBY);
  });
});
