import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import BottomSheet from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View, type LayoutChangeEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { SheetBackground } from '../../../components/SheetBackground';
import { isSearchResult } from '../../../domain/nearbyPlaces';
import { useUserServices } from '../../../hooks/useServices';
import { INITIAL_CAMERA } from '../../../stores/exploreStore';
import { spacing } from '../../../theme';
import { SHEET_INDEX } from '../hooks/useMapLayout';
import { FloatingPill } from './FloatingPill';
import { PlaceSheetHeader } from './PlaceSheetHeader';

interface PlaceSheetProps {
  snapPoints: number[];
  /** The snap point at which the sheet rests, or to which it is moving. */
  index: number;
  /** True while the list shows a message instead of rows, which the collapsed sheet would cut off. */
  hasMessage: boolean;
  animatedTop: SharedValue<number>;
  onIndexChange: (index: number) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

export function PlaceSheet({
  snapPoints,
  index,
  hasMessage,
  animatedTop,
  onIndexChange,
  onHeaderLayout,
  children,
}: PlaceSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const { exploreStore } = useUserServices();
  const tabBarHeight = useBottomTabBarHeight();
  const isExpanded = index === SHEET_INDEX.expanded;

  // The sheet ignores snapToIndex until it is measured, and then starts at its `index` prop
  // without reporting it.
  const [requestedIndex, setRequestedIndex] = useState(index);
  const sheetRef = useRef<BottomSheet>(null);
  const snapToIndex = useCallback(
    (newIndex: number) => {
      setRequestedIndex(newIndex);
      onIndexChange(newIndex);
      sheetRef.current?.snapToIndex(newIndex);
    },
    [onIndexChange],
  );

  // A chosen town or region, or the first position, shows both its pins and its rows.
  useEffect(
    () =>
      exploreStore.subscribe(({ camera, originSelection }, { camera: previousCamera }) => {
        const isNewOrigin = isSearchResult(originSelection) || previousCamera === INITIAL_CAMERA;

        if (camera !== previousCamera && 'center' in camera && isNewOrigin) {
          snapToIndex(SHEET_INDEX.half);
        }
      }),
    [exploreStore, snapToIndex],
  );

  const revealMessage = useEffectEvent(() => snapToIndex(Math.max(index, SHEET_INDEX.half)));

  useEffect(() => {
    if (hasMessage) {
      revealMessage();
    }
  }, [hasMessage]);

  useFocusEffect(
    useCallback(() => {
      if (!isExpanded) {
        return undefined;
      }

      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        snapToIndex(SHEET_INDEX.half);
        return true;
      });
      return () => subscription.remove();
    }, [isExpanded, snapToIndex]),
  );

  // The tabs are part of the handle, because dragging the expanded list down refreshes it.
  const renderHandle = useCallback(
    () => (
      <View onLayout={onHeaderLayout}>
        <PlaceSheetHeader />
      </View>
    ),
    [onHeaderLayout],
  );

  function reportIndex(newIndex: number): void {
    if (newIndex >= SHEET_INDEX.collapsed) {
      onIndexChange(newIndex);
    }
  }

  return (
    <>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        index={requestedIndex}
        snapPoints={snapPoints}
        animatedPosition={animatedTop}
        animateOnMount={false}
        enableDynamicSizing={false}
        backgroundComponent={SheetBackground}
        handleComponent={renderHandle}
        onAnimate={(_fromIndex, toIndex) => reportIndex(toIndex)}
        onChange={reportIndex}
      >
        {children}
      </BottomSheet>
      {isExpanded && (
        <FloatingPill
          icon={faMap}
          label={t('sheet.showMap')}
          position={{ bottom: tabBarHeight + spacing.md }}
          onPress={() => snapToIndex(SHEET_INDEX.collapsed)}
        />
      )}
    </>
  );
}
