import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Category, Town } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { CATEGORY_ICONS } from '../../../components/placeIcons';
import { PlacePhoto } from '../../../components/PlacePhoto';
import { Touchable } from '../../../components/Touchable';
import { CATEGORIES } from '../../../domain/placeFilters';
import { REGIONS, type Region } from '../../../domain/regions';
import { useCatalogue, useFeedback, useUserServices } from '../../../hooks/useServices';
import { getSearchKey } from '../../../stores/recentSearchesStore';
import { radii, spacing } from '../../../theme';
import { PlaceResultRow, RegionResultRow, TownResultRow } from './ResultRows';
import { SectionHeader } from './SectionHeader';

interface RecentSearchesProps {
  onPlacePress: (placeId: string) => void;
  onTownPress: (town: Town) => void;
  onRegionPress: (region: Region) => void;
}

interface SearchSuggestionsProps extends RecentSearchesProps {
  onCategoryPress: (category: Category) => void;
}

/** Shown while the query is empty. */
export function SearchSuggestions({
  onPlacePress,
  onTownPress,
  onRegionPress,
  onCategoryPress,
}: SearchSuggestionsProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
    >
      <RecentSearches
        onPlacePress={onPlacePress}
        onTownPress={onTownPress}
        onRegionPress={onRegionPress}
      />
      <SectionHeader title={t('search.browse')} />
      <View style={styles.grid}>
        {CATEGORIES.map((category) => (
          <Touchable key={category} onPress={() => onCategoryPress(category)} style={styles.tile}>
            <PlacePhoto category={category} path={undefined} style={styles.photo} />
            <View style={styles.caption}>
              <Icon icon={CATEGORY_ICONS[category]} size={14} color={category} />
              <AppText variant="captionStrong" style={styles.label}>
                {t(`common:categories.${category}`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

function RecentSearches({
  onPlacePress,
  onTownPress,
  onRegionPress,
}: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const { showToast } = useFeedback();
  const { searches, setSearches } = useStore(useUserServices().recentSearchesStore);
  const placesById = useCatalogue((state) => state.placesById);

  const rows = searches.flatMap((search) => {
    const key = getSearchKey(search);

    if (search.type === 'town') {
      return <TownResultRow key={key} town={search.town} query="" onPress={onTownPress} />;
    }

    if (search.type === 'region') {
      return REGIONS.filter(({ name }) => name === search.name).map((region) => (
        <RegionResultRow key={key} region={region} query="" onPress={onRegionPress} />
      ));
    }

    const place = placesById.get(search.placeId);
    return place ? <PlaceResultRow key={key} place={place} query="" onPress={onPlacePress} /> : [];
  });

  function clearSearches(): void {
    setSearches([]);
    showToast({
      message: t('search.recentCleared'),
      action: { label: t('common:actions.undo'), onPress: () => setSearches(searches) },
    });
  }

  if (rows.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('search.recent')}
        action={{ label: t('search.clearRecent'), onPress: clearSearches }}
      />
      {rows}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  tile: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm },
  photo: { aspectRatio: 3 / 2, borderRadius: radii.md },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
