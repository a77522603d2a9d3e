import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../../components/BackButton';
import { IconButton } from '../../components/IconButton';
import { DeletedListScreen } from '../../components/lists/DeletedListScreen';
import { ListMenu } from '../../components/lists/ListMenu';
import { RouteMap } from '../../components/lists/RouteMap';
import { SheetBackground } from '../../components/SheetBackground';
import type { LocalList } from '../../domain/listRecords';
import { useList } from '../../hooks/useLists';
import { useTrip } from '../../hooks/useTrip';
import type { ListsStackParamList } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';
import { StopList } from './StopList';
import { TripHeader, TripHeaderContext } from './TripHeader';
import { EXPANDED_INDEX, HALF_INDEX, useSheetLayout } from './useSheetLayout';

export function ListDetailScreen({
  route,
}: NativeStackScreenProps<ListsStackParamList, 'ListDetail'>): ReactElement {
  const list = useList(route.params.listId);
  // A list that the user deletes here stays visible while the screen slides out.
  const [departingList, setDepartingList] = useState<LocalList>();
  const shownList = list ?? departingList;

  return shownList ? (
    <ListDetail list={shownList} onDelete={() => setDepartingList(shownList)} />
  ) : (
    <DeletedListScreen />
  );
}

function ListDetail({ list, onDelete }: { list: LocalList; onDelete: () => void }): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const trip = useTrip(list);
  const layout = useSheetLayout();
  const sheetRef = useRef<BottomSheet>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const isExpanded = layout.snapIndex === EXPANDED_INDEX;
  const onToggle = () => sheetRef.current?.snapToIndex(isExpanded ? HALF_INDEX : EXPANDED_INDEX);

  function handleDeleted(): void {
    onDelete();
    navigation.goBack();
  }

  return (
    <View style={styles.screen}>
      <RouteMap listName={list.name} stopPlaces={trip.places} padding={layout.mapPadding} />

      <View pointerEvents="box-none" style={[styles.buttons, { top: insets.top + spacing.sm }]}>
        <BackButton isFloating />
        <IconButton
          icon={faEllipsis}
          label={t('menu.open', { list: list.name })}
          isFloating
          onPress={() => setIsMenuVisible(true)}
        />
      </View>

      <TripHeaderContext value={{ name: list.name, trip, isExpanded, onToggle }}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          index={HALF_INDEX}
          snapPoints={layout.snapPoints}
          onChange={layout.onSnapIndexChange}
          animateOnMount={false}
          enableDynamicSizing={false}
          // Dragging the content scrolls or reorders the stops; the header moves the sheet.
          enableContentPanningGesture={false}
          backgroundComponent={SheetBackground}
          handleComponent={TripHeader}
        >
          <StopList list={list} trip={trip} coveredHeight={layout.coveredHeight} />
        </BottomSheet>
      </TripHeaderContext>

      <ListMenu
        list={list}
        trip={trip}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDeleted={handleDeleted}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  buttons: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
}));
