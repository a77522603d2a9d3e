import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SheetHandle } from '../../../components/SheetHandle';
import { Touchable } from '../../../components/Touchable';
import { useExplore } from '../../../hooks/useExplore';
import { EXPLORE_TABS, type ExploreTab } from '../../../stores/exploreStore';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { SHEET_INDEX } from '../hooks/useMapLayout';

/** The handle and the three tabs. Pressing either resizes the sheet without a drag. */
export function PlaceSheetHeader(): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const selectedTab = useExplore((state) => state.tab);
  const selectTab = useExplore((state) => state.selectTab);

  function toggleSize(): void {
    const index = Math.round(animatedIndex.get());

    snapToIndex(index === SHEET_INDEX.half ? SHEET_INDEX.expanded : SHEET_INDEX.half);
  }

  function handleTabPress(tab: ExploreTab): void {
    if (tab === selectedTab || Math.round(animatedIndex.get()) === SHEET_INDEX.collapsed) {
      toggleSize();
    }
    selectTab(tab);
  }

  return (
    <>
      <Touchable aria-label={t('sheet.resize')} onPress={toggleSize}>
        <SheetHandle />
      </Touchable>
      <View role="tablist" style={styles.tabs}>
        {EXPLORE_TABS.map((tab) => (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={tab === selectedTab}
            onPress={() => handleTabPress(tab)}
            style={styles.tab}
          >
            <AppText
              variant="calloutStrong"
              color={tab === selectedTab ? 'primary' : 'textSecondary'}
              isCentered
              // Large text wraps between words, and shrinks rather than break inside one.
              numberOfLines={t(`tabs.${tab}`).includes(' ') ? 2 : 1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.4}
            >
              {t(`tabs.${tab}`)}
            </AppText>
            {tab === selectedTab && <View style={styles.underline} />}
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  tab: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  underline: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: -StyleSheet.hairlineWidth,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
