import type { Feature, FeatureCollection, GeoJsonProperties, Point } from 'geojson';
import { useMemo } from 'react';

import type { Coordinates } from '../../domain/geo';
import type { MapPlace, MapStop, MapViewProps } from '../map';
import {
  buildClusterLayers,
  buildPinLayer,
  buildPlaceNameLayer,
  buildRouteLayers,
  buildStopCircleLayer,
  buildStopLabelLayer,
  buildUserPositionLayers,
  type FontStack,
  type MapLayer,
} from './layers';
import { MAP_COLORS } from './mapColors';
import { getPinImageName } from './pinImages';

export const CLUSTER_RADIUS = 38;

export interface MapSource {
  id: string;
  shape: FeatureCollection;
  isClustered: boolean;
  isPressable: boolean;
  layers: MapLayer[];
}

const NO_FEATURES = buildCollection([]);

/**
 * Returns the sources to draw over the basemap, bottom first. `fonts` is null for a style without
 * glyphs: a single text layer would then keep its whole source from being drawn.
 */
export function useMapSources(
  { places, stops, userPosition, colorScheme }: MapViewProps,
  fonts: FontStack | null,
): MapSource[] {
  const colors = MAP_COLORS[colorScheme];

  const placeSources = useMemo((): MapSource[] => {
    const shape = places ? buildPlaceShape(places) : NO_FEATURES;

    if (fonts === null) {
      return [
        { id: 'pins', shape, isClustered: false, isPressable: true, layers: [buildPinLayer()] },
      ];
    }

    // Names have their own source, so a glyph range missing from the offline cache hides no pin.
    const nameLayers = [buildPlaceNameLayer(colors, fonts)];
    const markerLayers = [buildPinLayer(), ...buildClusterLayers(colors, fonts)];

    return [
      { id: 'place-names', shape, isClustered: true, isPressable: false, layers: nameLayers },
      { id: 'places', shape, isClustered: true, isPressable: true, layers: markerLayers },
    ];
  }, [places, colors, fonts]);

  const routeSource = useMemo(
    (): MapSource => ({
      id: 'route',
      shape: stops ? buildRouteShape(stops) : NO_FEATURES,
      isClustered: false,
      isPressable: false,
      layers: buildRouteLayers(colors),
    }),
    [stops, colors],
  );

  const stopSource = useMemo(
    (): MapSource => ({
      id: 'stops',
      shape: stops ? buildStopShape(stops) : NO_FEATURES,
      isClustered: false,
      isPressable: true,
      layers: [
        buildStopCircleLayer(colors),
        ...(fonts ? [buildStopLabelLayer(colors, fonts)] : []),
      ],
    }),
    [stops, colors, fonts],
  );

  const userSource = useMemo(
    (): MapSource => ({
      id: 'user-position',
      shape: userPosition ? buildCollection([buildPoint(userPosition, {})]) : NO_FEATURES,
      isClustered: false,
      isPressable: false,
      layers: buildUserPositionLayers(colors),
    }),
    [userPosition, colors],
  );

  return useMemo(
    () => [routeSource, userSource, ...placeSources, stopSource],
    [routeSource, userSource, placeSources, stopSource],
  );
}

function buildPlaceShape(places: readonly MapPlace[]): FeatureCollection {
  return buildCollection(
    places.map((place) =>
      buildPoint(place, { placeId: place.id, name: place.name, pinImage: getPinImageName(place) }),
    ),
  );
}

function buildStopShape(stops: readonly MapStop[]): FeatureCollection {
  return buildCollection(
    stops.map((stop) => buildPoint(stop, { placeId: stop.id, label: stop.label })),
  );
}

function buildRouteShape(stops: readonly MapStop[]): FeatureCollection {
  if (stops.length < 2) {
    return NO_FEATURES;
  }

  const coordinates = stops.map(({ lat, lon }) => [lon, lat]);

  return buildCollection([
    { type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } },
  ]);
}

function buildPoint({ lat, lon }: Coordinates, properties: GeoJsonProperties): Feature<Point> {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: [lon, lat] } };
}

function buildCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
