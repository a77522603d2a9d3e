import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { TripList } from '../../api/types';
import { Banner } from '../../components/Banner';
import { RowDivider } from '../../components/Divider';
import { FilterChips } from '../../components/FilterChips';
import { DeletedListScreen } from '../../components/lists/DeletedListScreen';
import { RouteMap } from '../../components/lists/RouteMap';
import { ScreenHeader } from '../../components/ScreenHeader';
import { isListFull, MAX_PLACES_PER_LIST } from '../../domain/listRules';
import { useExplore } from '../../hooks/useExplore';
import { useList } from '../../hooks/useLists';
import { useTrip } from '../../hooks/useTrip';
import type { MainScreenProps } from '../../navigation/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { CategoryFilterSheet } from '../../components/CategoryFilterSheet';
import { ListSummary } from '../../components/ListSummary';
import { DetourRow } from './DetourRow';
import { NoDetoursMessage } from './NoDetoursMessage';
import { useDetours } from './useDetours';

export function AlongTheWayScreen({ route }: MainScreenProps<'AlongTheWay'>): ReactElement {
  const list = useList(route.params.listId);

  return list ? <AlongTheWay list={list} /> : <DeletedListScreen />;
}

function AlongTheWay({ list }: { list: TripList }): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const trip = useTrip(list);
  const filters = useExplore((state) => state.filters);
  const setFilters = useExplore((state) => state.setFilters);
  const { reachablePlaces, matchingDetours } = useDetours(trip.places, filters);
  const [isCategorySheetVisible, setIsCategorySheetVisible] = useState(false);

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('alongTheWay.title')} />
      <FlashList
        data={matchingDetours}
        keyExtractor={(detour) => detour.place.id}
        renderItem={({ item }) => <DetourRow listId={list.id} detour={item} />}
        ItemSeparatorComponent={RowDivider}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <>
            <View style={styles.mapFrame}>
              <RouteMap listName={list.name} stopPlaces={trip.places} isInteractive={false} />
            </View>
            <FilterChips filters={filters} onChange={setFilters} />
            {isListFull(list) && (
              <Banner
                icon={faCircleInfo}
                tone="warning"
                message={t('limits.places', { max: MAX_PLACES_PER_LIST })}
                style={styles.banner}
              />
            )}
            <ListSummary
              summary={t('alongTheWay.summary', { count: matchingDetours.length })}
              onFilterPress={() => setIsCategorySheetVisible(true)}
            />
          </>
        }
        ListEmptyComponent={<NoDetoursMessage isFiltered={reachablePlaces.length > 0} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      />
      <CategoryFilterSheet
        places={reachablePlaces}
        isVisible={isCategorySheetVisible}
        onClose={() => setIsCategorySheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  mapFrame: {
    aspectRatio: 2,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  banner: { marginHorizontal: spacing.lg },
}));
