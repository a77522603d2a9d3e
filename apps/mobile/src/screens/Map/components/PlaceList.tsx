import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../../api/types';
import { RowDivider } from '../../../components/Divider';
import { ListSummary } from '../../../components/ListSummary';
import { PlaceRow } from '../../../components/PlaceRow';
import { useExplore } from '../../../hooks/useExplore';
import { useUserServices } from '../../../hooks/useServices';
import { useTabContent, type PlaceEntry } from '../hooks/useTabContent';
import { EmptyPlaceList } from './EmptyPlaceList';
import { ListNotices } from './ListNotices';

/** Lets the last row scroll clear of the "Show map" button. */
const END_CLEARANCE = 64;

// Rows that are sorted anew must not shift the scroll position.
const NO_POSITION_MAINTENANCE = { disabled: true };

interface PlaceListProps {
  /** The places that pass the filters. */
  places: Place[];
  onPlacePress: (placeId: string) => void;
  onFilterPress: () => void;
}

export const PlaceList = memo(function PlaceList({
  places,
  onPlacePress,
  onFilterPress,
}: PlaceListProps): ReactElement {
  const { catalogueStore, locationStore } = useUserServices();
  const tabBarHeight = useBottomTabBarHeight();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const listRef = useRef<FlashListRef<PlaceEntry>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);

  const { entries, summary } = useTabContent(places);
  const tab = useExplore((state) => state.tab);
  const filters = useExplore((state) => state.filters);
  const originSelection = useExplore((state) => state.originSelection);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [tab, filters, originSelection]);

  const renderEntry = useCallback<ListRenderItem<PlaceEntry>>(
    ({ item }) => (
      <PlaceRow place={item.place} distanceKm={item.distanceKm} onPress={onPlacePress} />
    ),
    [onPlacePress],
  );

  async function refreshPlaces(): Promise<void> {
    setIsRefreshing(true);
    void locationStore.getState().refresh();
    await catalogueStore.getState().sync();
    setIsRefreshing(false);
  }

  const refreshProps = { refreshing: isRefreshing, onRefresh: () => void refreshPlaces() };

  return (
    <View testID="place-list" style={styles.container}>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={getPlaceId}
        renderScrollComponent={SheetScrollView}
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        {...refreshProps}
        // FlashList withholds these props, but the sheet needs them to yield the pull gesture.
        overrideProps={refreshProps}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={
          entries.length > 0 ? (
            <>
              <ListSummary summary={summary} onFilterPress={onFilterPress} />
              <ListNotices />
            </>
          ) : null
        }
        ListEmptyComponent={EmptyPlaceList}
        contentContainerStyle={{ paddingBottom: tabBarHeight + END_CLEARANCE }}
      />
    </View>
  );
});

function getPlaceId({ place }: PlaceEntry): string {
  return place.id;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
