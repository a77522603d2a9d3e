import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../api/types';
import { computeBounds } from '../../domain/geo';
import { usePlatform } from '../../hooks/useServices';
import type { MapViewProps } from '../../platform/map';
import { useTheme } from '../../theme';

interface RouteMapProps extends Pick<MapViewProps, 'padding' | 'isInteractive'> {
  listName: string;
  stopPlaces: readonly Place[];
}

/** Numbered stops on a route line. The camera moves only when the stops' bounds change. */
export function RouteMap({ listName, stopPlaces, ...mapProps }: RouteMapProps): ReactElement {
  const { t } = useTranslation('lists');
  const { MapView } = usePlatform();
  const { colorScheme } = useTheme();
  const navigation = useNavigation();

  const { south, west, north, east } = computeBounds(stopPlaces);
  const camera = useMemo(
    () => ({ bounds: { south, west, north, east } }),
    [south, west, north, east],
  );
  const stops = useMemo(
    () => stopPlaces.map(({ id, lat, lon }, index) => ({ id, lat, lon, label: String(index + 1) })),
    [stopPlaces],
  );

  return (
    <MapView
      {...mapProps}
      camera={camera}
      stops={stops}
      colorScheme={colorScheme}
      accessibilityLabel={t('detail.map', { list: listName })}
      onPlacesPress={([placeId]) => placeId && navigation.navigate('PlaceDetail', { placeId })}
    />
  );
}
