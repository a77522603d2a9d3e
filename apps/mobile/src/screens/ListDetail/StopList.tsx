import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import ReorderableList, { type ReorderableListCellAnimations } from 'react-native-reorderable-list';

import { ListProblemBanners, SyncStatusBanner } from '../../components/lists/SyncNotices';
import type { LocalList } from '../../domain/listRecords';
import type { Trip } from '../../domain/trip';
import { useCatalogue } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { StopCell } from './StopCell';
import { StopListFooter } from './StopListFooter';
import { StopSheet } from './StopSheet';
import { TripTools } from './TripTools';
import { useDragGesture } from './useDragGesture';
import { useStopActions } from './useStopActions';

const CELL_ANIMATIONS: ReorderableListCellAnimations = { opacity: 1 };

interface StopListProps {
  list: LocalList;
  trip: Trip;
  /** The height at the end of the list that the user cannot see. */
  coveredHeight: number;
}

export function StopList({ list, trip, coveredHeight }: StopListProps): ReactElement {
  const hasCatalogue = useCatalogue((state) => state.status === 'ready');
  const actions = useStopActions(list);
  const [selectedPlaceId, setSelectedPlaceId] = useState<string | null>(null);
  const selectedStop = trip.stops.find((stop) => stop.item.placeId === selectedPlaceId);
  const { panGesture, isTouchActive } = useDragGesture();

  return (
    <>
      <ReorderableList
        testID="stop-list"
        data={hasCatalogue ? trip.stops : []}
        keyExtractor={(stop) => stop.item.placeId}
        renderItem={({ item }) => (
          <StopCell
            stop={item}
            actions={actions}
            canStartDrag={isTouchActive}
            onPress={setSelectedPlaceId}
          />
        )}
        onReorder={({ from, to }) => actions.moveStop(from, to)}
        // @ts-expect-error The list needs this builder type, which gesture-handler 3 has renamed.
        panGesture={panGesture}
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        autoscrollThresholdOffset={{ end: coveredHeight }}
        ListHeaderComponent={
          <>
            {trip.places.length > 0 && <TripTools list={list} trip={trip} />}
            <SyncStatusBanner style={styles.banner} />
            <ListProblemBanners list={list} style={styles.banner} />
          </>
        }
        ListFooterComponent={<StopListFooter trip={trip} />}
        contentContainerStyle={{ paddingBottom: coveredHeight + spacing.lg }}
        showsVerticalScrollIndicator={false}
      />
      <StopSheet
        list={list}
        stop={selectedStop}
        actions={actions}
        onClose={() => setSelectedPlaceId(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
