import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { Bounds } from '../../domain/geo';
import { fitBounds, type Size } from '../../domain/mapProjection';
import type { MapCamera, MapPadding, MapViewpoint } from '../map';

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 16;
export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

const MAX_FITTED_ZOOM = 12;
const MARKER_MARGIN = 24;
const MOVE_DURATION_MS = 600;
const PADDING_DURATION_MS = 300;

export interface CameraMove {
  /** Absent if only the padding changes. */
  viewpoint?: MapViewpoint;
  padding: MapPadding;
  durationMs: number;
}

interface MapCameraOptions {
  camera: MapCamera;
  padding: MapPadding;
  size: Size;
  /** Must keep its identity between renders. */
  moveCamera: (move: CameraMove) => void;
}

interface MapCameraController {
  initialViewpoint: MapViewpoint;
  /** Call when a gesture moves the map, so that a later padding change keeps the user's view. */
  releaseCamera: () => void;
  zoomToBounds: (bounds: Bounds, minZoom: number) => void;
}

/** Translates changes of `camera`, `padding` and `size` into calls of `moveCamera`. */
export function useMapCamera(options: MapCameraOptions): MapCameraController {
  const { camera, padding, size, moveCamera } = options;
  const { top, right, bottom, left } = padding;
  const isMotionReduced = useReducedMotion();

  const [initialViewpoint] = useState(() => resolveCamera(camera, size, padding));
  const previousCamera = useRef(camera);
  // A padding change interrupts a running animation, so it must repeat the animation's target.
  const targetCamera = useRef<MapCamera | null>(camera);

  useEffect(() => {
    const hasCameraChanged = previousCamera.current !== camera;
    const currentPadding = { top, right, bottom, left };
    const durationMs = hasCameraChanged ? MOVE_DURATION_MS : PADDING_DURATION_MS;

    if (hasCameraChanged) {
      previousCamera.current = camera;
      targetCamera.current = camera;
    }

    moveCamera({
      viewpoint: targetCamera.current
        ? resolveCamera(targetCamera.current, size, currentPadding)
        : undefined,
      padding: currentPadding,
      durationMs: isMotionReduced ? 0 : durationMs,
    });
  }, [camera, size, top, right, bottom, left, isMotionReduced, moveCamera]);

  const releaseCamera = useCallback(() => {
    targetCamera.current = null;
  }, []);

  function zoomToBounds(bounds: Bounds, minZoom: number): void {
    const { center, zoom } = resolveCamera({ bounds }, size, padding);
    const viewpoint = { center, zoom: Math.max(zoom, minZoom) };

    targetCamera.current = viewpoint;
    moveCamera({ viewpoint, padding, durationMs: isMotionReduced ? 0 : MOVE_DURATION_MS });
  }

  return { initialViewpoint, releaseCamera, zoomToBounds };
}

export function resolveCamera(camera: MapCamera, size: Size, padding: MapPadding): MapViewpoint {
  if (!('bounds' in camera)) {
    return camera;
  }

  const availableSize = {
    width: size.width - padding.left - padding.right - 2 * MARKER_MARGIN,
    height: size.height - padding.top - padding.bottom - 2 * MARKER_MARGIN,
  };
  const { center, zoom } = fitBounds(camera.bounds, availableSize, MAX_FITTED_ZOOM);

  return { center, zoom: Math.max(zoom, MIN_ZOOM) };
}
