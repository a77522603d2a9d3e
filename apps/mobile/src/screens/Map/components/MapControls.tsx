import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import mark from '../../../assets/images/mark.png';
import { AppText } from '../../../components/AppText';
import { FilterChips } from '../../../components/FilterChips';
import { FrostedBackground } from '../../../components/FrostedBackground';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { isSearchResult } from '../../../domain/nearbyPlaces';
import type { PlaceFilters } from '../../../domain/placeFilters';
import { useExplore } from '../../../hooks/useExplore';
import { useUserServices } from '../../../hooks/useServices';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';

interface MapControlsProps {
  onLayout: (event: LayoutChangeEvent) => void;
  onFilterPress: () => void;
}

/** The search bar and the filter chips that float over the map. */
export function MapControls({ onLayout, onFilterPress }: MapControlsProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { exploreStore, trackUsage } = useUserServices();
  const filters = useExplore((state) => state.filters);
  const originName = useExplore(({ originSelection }) =>
    isSearchResult(originSelection) ? originSelection.name : null,
  );
  const categoryCount = filters.categories.length;

  function changeFilters(newFilters: PlaceFilters): void {
    exploreStore.getState().setFilters(newFilters);
    trackUsage('filter_used');
  }

  return (
    <View
      pointerEvents="box-none"
      onLayout={onLayout}
      style={[styles.controls, { top: insets.top }]}
    >
      <View style={styles.searchBar}>
        <FrostedBackground borderRadius={radii.pill} />
        <Touchable
          aria-label={originName === null ? undefined : `${t('search.placeholder')}: ${originName}`}
          onPress={() => navigation.navigate('Search')}
          style={styles.searchButton}
        >
          <Image aria-hidden source={mark} style={styles.mark} />
          <AppText
            variant={originName === null ? 'body' : 'bodyStrong'}
            color={originName === null ? 'textSecondary' : 'text'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.5}
            style={styles.searchText}
          >
            {originName ?? t('search.placeholder')}
          </AppText>
        </Touchable>
        {originName !== null && (
          <IconButton
            icon={faXmark}
            color="textSecondary"
            label={t('clearTown', { town: originName })}
            onPress={() => exploreStore.getState().selectOrigin(null)}
          />
        )}
        <View>
          <IconButton
            icon={faSliders}
            color={categoryCount > 0 ? 'primary' : 'textSecondary'}
            label={t('categoryFilter.open')}
            onPress={onFilterPress}
          />
          {categoryCount > 0 && (
            <View aria-hidden style={styles.badge}>
              <AppText variant="tabLabel" color="onPrimary" allowFontScaling={false}>
                {categoryCount}
              </AppText>
            </View>
          )}
        </View>
      </View>
      <FilterChips filters={filters} onChange={changeFilters} isFloating />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { position: 'absolute', left: 0, right: 0, paddingTop: spacing.sm },
  searchBar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  searchButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingLeft: spacing.md,
  },
  mark: { width: 28, height: 28 },
  searchText: { flex: 1 },
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
