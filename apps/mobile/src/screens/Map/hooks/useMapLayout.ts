import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../../platform/map';

export const SHEET_INDEX = { collapsed: 0, half: 1, expanded: 2 } as const;

// Heights at the default text size, used until the views are measured.
const ESTIMATED_CONTROLS_HEIGHT = 112;
const ESTIMATED_SHEET_HEADER_HEIGHT = 61;

const COLLAPSED_SHEET_RATIO = 0.31;
const HALF_SHEET_RATIO = 0.47;

/** On a small phone, the collapsed sheet still shows the summary line, and the half sheet a row. */
const SUMMARY_HEIGHT = 44;
const MIN_HALF_SHEET_EXTRA_HEIGHT = 96;

type LayoutHandler = (event: LayoutChangeEvent) => void;

interface MapLayout {
  screenHeight: number;
  snapPoints: number[];
  mapPadding: MapPadding;
  handleScreenLayout: LayoutHandler;
  handleControlsLayout: LayoutHandler;
  handleSheetHeaderLayout: LayoutHandler;
}

function useMeasuredHeight(estimatedHeight: number): [number, LayoutHandler] {
  const [height, setHeight] = useState(estimatedHeight);
  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    // A hidden screen reports an empty layout.
    if (nativeEvent.layout.height > 0) {
      setHeight(nativeEvent.layout.height);
    }
  }, []);

  return [height, handleLayout];
}

/** Divides the screen between the controls, the map and the sheet. */
export function useMapLayout(sheetIndex: number): MapLayout {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useBottomTabBarHeight();
  const [screenHeight, handleScreenLayout] = useMeasuredHeight(useWindowDimensions().height);
  const [controlsHeight, handleControlsLayout] = useMeasuredHeight(ESTIMATED_CONTROLS_HEIGHT);
  const [headerHeight, handleSheetHeaderLayout] = useMeasuredHeight(ESTIMATED_SHEET_HEADER_HEIGHT);

  const controlsBottom = insets.top + controlsHeight;
  const collapsedHeight = Math.max(
    Math.round(screenHeight * COLLAPSED_SHEET_RATIO),
    tabBarHeight + headerHeight + SUMMARY_HEIGHT,
  );
  const halfHeight = Math.max(
    Math.round(screenHeight * HALF_SHEET_RATIO),
    collapsedHeight + MIN_HALF_SHEET_EXTRA_HEIGHT,
  );
  const expandedHeight = screenHeight - controlsBottom;

  // The expanded sheet hides the map, which therefore keeps the padding of the half sheet.
  const bottom = sheetIndex === SHEET_INDEX.collapsed ? collapsedHeight : halfHeight;

  return {
    screenHeight,
    snapPoints: useMemo(
      () => [collapsedHeight, halfHeight, expandedHeight],
      [collapsedHeight, halfHeight, expandedHeight],
    ),
    mapPadding: useMemo(
      () => ({ top: controlsBottom, right: 0, bottom, left: 0 }),
      [controlsBottom, bottom],
    ),
    handleScreenLayout,
    handleControlsLayout,
    handleSheetHeaderLayout,
  };
}
