import type { StyleProp, ViewStyle } from 'react-native';

import type { Place } from '../api/types';
import type { Bounds, Coordinates } from '../domain/geo';

export type MapPlace = Pick<Place, 'id' | 'name' | 'category' | 'isGem' | 'lat' | 'lon'>;

export interface MapStop extends Coordinates {
  id: string;
  /** The text inside the marker, such as the stop's number. */
  label: string;
}

export interface MapViewpoint {
  center: Coordinates;
  zoom: number;
}

/** Bounds are fitted inside the padding, with a margin for markers and a capped zoom. */
export type MapCamera = MapViewpoint | { bounds: Bounds };

/** The edges of the map that other views cover, in points. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  /** The map moves whenever this object's identity changes, so memoize it. */
  camera: MapCamera;
  /** The camera's center, the logo and the attribution stay inside the padding. */
  padding?: MapPadding;
  colorScheme: 'light' | 'dark';
  /** Drawn as clustered pins. */
  places?: readonly MapPlace[];
  /** Drawn as labelled markers, joined in order by a line. */
  stops?: readonly MapStop[];
  userPosition?: Coordinates | null;
  /** Defaults to true. If false, touches pass through to the parent. */
  isInteractive?: boolean;
  accessibilityLabel: string;
  /** Defaults to filling the parent. */
  style?: StyleProp<ViewStyle>;
  /** Receives one id for a pin or a stop, and several for places that no zoom level separates. */
  onPlacesPress?: (placeIds: string[]) => void;
  /** Called when the camera has stopped moving. */
  onCameraIdle?: (viewpoint: MapViewpoint) => void;
}
