import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

export const DRAG_HANDLE_WIDTH = 48;

interface DragGesture {
  panGesture: ReturnType<typeof Gesture.Pan>;
  /** A press can reach JavaScript after its touch has ended. A drag started then never drops. */
  isTouchActive: () => boolean;
}

export function useDragGesture(): DragGesture {
  const hasTouch = useSharedValue(false);

  return useMemo(
    () => ({
      // Outside the column of drag handles, a touch scrolls, swipes a row or navigates back.
      panGesture: Gesture.Pan()
        .hitSlop({ right: 0, width: DRAG_HANDLE_WIDTH })
        .onTouchesDown(() => hasTouch.set(true))
        .onTouchesUp(() => hasTouch.set(false))
        .onTouchesCancelled(() => hasTouch.set(false)),
      isTouchActive: () => hasTouch.get(),
    }),
    [hasTouch],
  );
}
