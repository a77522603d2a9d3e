import type { Town } from '../../../apps/mobile/src/api/types';
import { foldText, MAX_QUERY_LENGTH, parseQuery } from '../../../apps/mobile/src/domain/searchText';
import { buildErrorResponse, type FakeApp } from '../http';

const TOWNS: Town[] = [
  { name: 'Göteborg', lat: 57.7072, lon: 11.9668, county: 'Västra Götaland' },
  { name: 'Växjö', lat: 56.8777, lon: 14.8091, county: 'Kronoberg' },
  { name: 'Visby', lat: 57.6348, lon: 18.2948, county: 'Gotland' },
  { name: 'Vimmerby', lat: 57.6659, lon: 15.8552, county: 'Kalmar' },
  { name: 'Kiruna', lat: 67.8557, lon: 20.2251, county: 'Norrbotten' },
  { name: 'Ljungby', lat: 56.8332, lon: 13.9408, county: 'Kronoberg' },
  { name: 'Ljungby', lat: 56.6333, lon: 16.1667, county: 'Kalmar' },
];

/** Matches the start of a name. Unlike the real server, it tolerates no typo. */
export function registerTownRoutes(app: FakeApp): void {
  app.get('/towns', (context) => {
    const query = context.req.query('q') ?? '';
    if (query === '' || query.length > MAX_QUERY_LENGTH) {
      return buildErrorResponse(422, 'invalid_request');
    }

    const prefixes = parseQuery(query).map((terms) => terms.join(' '));

    return context.json(
      TOWNS.filter((town) => prefixes.some((prefix) => foldText(town.name).startsWith(prefix))),
    );
  });
}
