import {
  buildGoogleMapsSections,
  buildGpx,
  buildGpxFileName,
  buildItineraryText,
} from './tripExport';

function buildStops(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    name: `Stop ${index}`,
    town: 'Kalmar',
    lat: 56.5,
    lon: index,
    parking: null,
  }));
}

describe('buildGoogleMapsSections', () => {
  it('links the first stop, the waypoints and the last stop', () => {
    expect(buildGoogleMapsSections(buildStops(4)).map((section) => section.url)).toEqual([
      'https://www.google.com/maps/dir/?api=1&origin=56.5%2C0&destination=56.5%2C3' +
        '&travelmode=driving&waypoints=56.5%2C1%7C56.5%2C2',
    ]);
  });

  it.each([
    [1, []],
    [11, ['0-10']],
    [12, ['0-10', '10-11']],
    [50, ['0-10', '10-20', '20-30', '30-40', '40-49']],
  ])('splits %d stops into the sections %j', (stopCount, expectedRanges) => {
    const sections = buildGoogleMapsSections(buildStops(stopCount));

    expect(sections.map((item) => `${item.firstStopIndex}-${item.lastStopIndex}`)).toEqual(
      expectedRanges,
    );
  });

  it('routes to the car park of a place that has one', () => {
    const [start, end] = buildStops(2);

    const [section] = buildGoogleMapsSections([start, { ...end, parking: { lat: 57, lon: 16 } }]);

    expect(section.url).toContain('&destination=57%2C16&');
  });
});

describe('buildGpx', () => {
  it('writes each place as a waypoint and as a route point, in order', () => {
    expect(buildGpx('Summer', buildStops(2)).match(/<\w+ lat=[^>]+>/g)).toEqual([
      '<wpt lat="56.5" lon="0">',
      '<wpt lat="56.5" lon="1">',
      '<rtept lat="56.5" lon="0">',
      '<rtept lat="56.5" lon="1">',
    ]);
  });

  it('keeps markup in a name as text', () => {
    expect(buildGpx('</name> & \u0001🍓', [])).toContain('<name>&#60;/name&#62; &#38; 🍓</name>');
  });
});

it.each([
  ['Summer on Öland', 'Summer-on-Öland.gpx'],
  ['../../secrets', 'secrets.gpx'],
  ['🍓', 'Smultron.gpx'],
])('names the file of the list %j %s', (listName, expectedFileName) => {
  expect(buildGpxFileName(listName)).toBe(expectedFileName);
});

it('numbers the stops of a text itinerary', () => {
  const text = buildItineraryText(['Summer'], buildStops(2), (_, index) => [`Note ${index}`]);

  expect(text).toBe('Summer\n\n1. Stop 0, Kalmar\nNote 0\n\n2. Stop 1, Kalmar\nNote 1');
});
