import type { Schemas } from '../../../apps/mobile/src/api/types';
import type { FakeApp } from '../http';
import type { FakeState } from '../state';

export function registerPlaceRoutes(app: FakeApp, state: FakeState): void {
  app.get('/places', (context) => {
    // `syncedAt` is the catalogue version, written as milliseconds since the epoch.
    const since = context.req.query('since');
    const sinceVersion = since === undefined ? 0 : Date.parse(since);
    const changes = [...state.placeRecords].filter(([, { version }]) => version > sinceVersion);

    const body: Schemas['CatalogueChanges'] = {
      places: changes.flatMap(([, { place }]) => place ?? []),
      removedPlaceIds: changes.flatMap(([placeId, { place }]) => (place ? [] : placeId)),
      syncedAt: new Date(state.catalogueVersion).toISOString(),
      isFullSnapshot: since === undefined,
    };
    return context.json(body);
  });
}
