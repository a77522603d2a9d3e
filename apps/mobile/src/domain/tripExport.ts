import type { Place } from '../api/types';
import { encodeCoordinates, getDestination } from './navigationUrls';

// Google Maps takes an origin, nine waypoints and a destination.
export const MAX_STOPS_PER_ROUTE = 11;
const MAX_FILE_NAME_LENGTH = 40;

type ExportedPlace = Pick<Place, 'name' | 'town' | 'lat' | 'lon' | 'parking'>;

interface RouteSection {
  firstStopIndex: number;
  lastStopIndex: number;
  url: string;
}

/** Splits the route at the waypoint limit. Each section starts where the previous one ends. */
export function buildGoogleMapsSections(places: readonly ExportedPlace[]): RouteSection[] {
  const points = places.map((place) => encodeCoordinates(getDestination(place)));
  const sections: RouteSection[] = [];

  for (let start = 0; start < points.length - 1; start += MAX_STOPS_PER_ROUTE - 1) {
    const end = Math.min(start + MAX_STOPS_PER_ROUTE, points.length) - 1;
    const waypoints = points.slice(start + 1, end).join('%7C');

    sections.push({
      firstStopIndex: start,
      lastStopIndex: end,
      url:
        `https://www.google.com/maps/dir/?api=1&origin=${points[start]}` +
        `&destination=${points[end]}&travelmode=driving` +
        (waypoints && `&waypoints=${waypoints}`),
    });
  }
  return sections;
}

/** Escapes markup, and drops the characters that XML 1.0 cannot represent. */
function escapeXml(text: string): string {
  return text
    .replace(/[\p{Cc}\p{Cs}\uFFFE\uFFFF]/gu, '')
    .replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildGpxPoint(tagName: 'wpt' | 'rtept', place: ExportedPlace): string {
  const { lat, lon } = tagName === 'rtept' ? getDestination(place) : place;
  const content = `<name>${escapeXml(place.name)}</name><desc>${escapeXml(place.town)}</desc>`;

  return `<${tagName} lat="${lat}" lon="${lon}">${content}</${tagName}>`;
}

/** Returns GPX 1.1 with a waypoint for each place, and a route through their car parks. */
export function buildGpx(listName: string, places: readonly ExportedPlace[]): string {
  const name = `<name>${escapeXml(listName)}</name>`;

  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Smultron" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${name}</metadata>`,
    ...places.map((place) => `  ${buildGpxPoint('wpt', place)}`),
    '  <rte>',
    `    ${name}`,
    ...places.map((place) => `    ${buildGpxPoint('rtept', place)}`),
    '  </rte>',
    '</gpx>',
    '',
  ].join('\n');
}

/** Keeps only letters and digits, so that `listName` can never act as a path. */
export function buildGpxFileName(listName: string): string {
  const words = listName.match(/[\p{L}\p{N}]+/gu) ?? ['Smultron'];

  return `${Array.from(words.join('-')).slice(0, MAX_FILE_NAME_LENGTH).join('')}.gpx`;
}

/** Returns a numbered itinerary. `describeStop` adds localised lines below a stop. */
export function buildItineraryText<Stop extends ExportedPlace>(
  headingLines: readonly string[],
  places: readonly Stop[],
  describeStop: (place: Stop, index: number) => string[],
): string {
  const stopParagraphs = places.map((place, index) => [
    `${index + 1}. ${place.name}, ${place.town}`,
    ...describeStop(place, index),
  ]);

  return [headingLines, ...stopParagraphs].map((lines) => lines.join('\n')).join('\n\n');
}
