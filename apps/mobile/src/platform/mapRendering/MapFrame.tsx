import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../../domain/mapProjection';
import type { MapViewProps } from '../map';
import { MAP_COLORS } from './mapColors';

interface MapFrameProps extends MapViewProps {
  children: (size: Size) => ReactNode;
}

/** Measures the map's area, which fitting bounds depends on, before it renders the map. */
export function MapFrame(props: MapFrameProps): ReactElement {
  const { colorScheme, isInteractive = true, accessibilityLabel, style, children } = props;
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;

    // A hidden screen reports an empty layout.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  return (
    <View
      aria-label={accessibilityLabel}
      role="region"
      onLayout={handleLayout}
      style={[
        styles.frame,
        { backgroundColor: MAP_COLORS[colorScheme].water },
        !isInteractive && styles.inert,
        style ?? StyleSheet.absoluteFill,
      ]}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
});
