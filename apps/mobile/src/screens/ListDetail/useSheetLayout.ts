import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo, useState } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../platform/map';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';

export const HALF_INDEX = 1;
export const EXPANDED_INDEX = 2;

const COLLAPSED_HEADER_HEIGHT = 84;
const HALF_HEIGHT_RATIO = 0.6;

interface SheetLayout {
  /** Sheet heights: collapsed, half and expanded. */
  snapPoints: number[];
  snapIndex: number;
  /** The part of the sheet's content that is below the screen or behind the tab bar. */
  coveredHeight: number;
  mapPadding: MapPadding;
  onSnapIndexChange(index: number): void;
}

export function useSheetLayout(): SheetLayout {
  const { height: screenHeight } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const [snapIndex, setSnapIndex] = useState(HALF_INDEX);

  const collapsedHeight = tabBarHeight + COLLAPSED_HEADER_HEIGHT;
  const halfHeight = Math.round(screenHeight * HALF_HEIGHT_RATIO);
  const expandedHeight = screenHeight - insets.top - MIN_TOUCH_SIZE - spacing.lg;
  const snapPoints = useMemo(
    () => [collapsedHeight, halfHeight, expandedHeight],
    [collapsedHeight, halfHeight, expandedHeight],
  );
  const sheetHeight = snapPoints[snapIndex] ?? halfHeight;

  return {
    snapPoints,
    snapIndex,
    coveredHeight: expandedHeight - sheetHeight + tabBarHeight,
    mapPadding: {
      top: insets.top + spacing.xl,
      right: 0,
      bottom: Math.min(sheetHeight, halfHeight),
      left: 0,
    },
    onSnapIndexChange: setSnapIndex,
  };
}
