import { faMap } from '@fortawesome/free-solid-svg-icons/faMap';
import BottomSheet from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View, type LayoutChangeEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { SheetBackground } from '../../../components/SheetBackground';
import { useUserServices } from '../../../hooks/useServices';
import { spacing } from '../../../theme';
import { SHEET_INDEX } from '../hooks/useMapLayout';
import { FloatingPill } from './FloatingPill';
import { PlaceSheetHeader } from './PlaceSheetHeader';

interface PlaceSheetProps {
  snapPoints: number[];
  /** The snap point at which the sheet rests, or to which it is moving. */
  index: number;
  animatedTop: SharedValue<number>;
  onIndexChange: (index: number) => void;
  onHeaderLayout: (event: LayoutChangeEvent) => void;
  children: ReactNode;
}

export function PlaceSheet({
  snapPoints,
  index,
  animatedTop,
  onIndexChange,
  onHeaderLayout,
  children,
}: PlaceSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const { exploreStore } = useUserServices();
  const tabBarHeight = useBottomTabBarHeight();
  const sheetRef = useRef<BottomSheet>(null);
  const isExpanded = index === SHEET_INDEX.expanded;

  const snapToIndex = useCallback(
    (newIndex: number) => sheetRef.current?.snapToIndex(newIndex),
    [],
  );

  // A town chosen in Search shows both its pins and its rows.
  useEffect(
    () =>
      exploreStore.subscribe(({ originSelection }, previousState) => {
        if (originSelection?.type === 'town' && originSelection !== previousState.originSelection) {
          snapToIndex(SHEET_INDEX.half);
        }
      }),
    [exploreStore, snapToIndex],
  );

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

  function reportIndex(newIndex: number) {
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
        index={SHEET_INDEX.half}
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
