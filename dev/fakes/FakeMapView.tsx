import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapViewProps } from '../../apps/mobile/src/platform/map';

/**
 * A map for Jest. Each place is a pressable `map-pin-<id>` and each stop a `map-stop-<id>`. Report
 * a pan with `fireEvent(screen.getByTestId('map'), 'cameraIdle', viewpoint)`.
 */
export function FakeMapView(props: MapViewProps): ReactElement {
  const { places = [], stops = [], accessibilityLabel, onPlacesPress } = props;

  return (
    <View testID="map" aria-label={accessibilityLabel}>
      {places.map(({ id }) => (
        <Pressable key={id} testID={`map-pin-${id}`} onPress={() => onPlacesPress?.([id])} />
      ))}
      {stops.map(({ id }) => (
        <Pressable key={id} testID={`map-stop-${id}`} onPress={() => onPlacesPress?.([id])} />
      ))}
    </View>
  );
}
