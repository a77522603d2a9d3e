import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PhotoRef } from '../api/types';

/** A horizontal pager whose pages each fill it. */
export interface PagerProps {
  /** One keyed element per page. */
  children: ReactElement[];
  /** Defaults to 0. */
  initialIndex?: number;
  style?: StyleProp<ViewStyle>;
  onIndexChange: (index: number) => void;
}

/** Fills its parent with photos that the user can page through, zoom and pull away. */
export interface PhotoViewerProps {
  photos: PhotoRef[];
  initialIndex: number;
  /** The element must fill its parent, which has the photo's aspect ratio. */
  renderPhoto: (photo: PhotoRef) => ReactElement;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
}
