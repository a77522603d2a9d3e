import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripList } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListNameForm } from '../../components/lists/ListNameForm';
import { THUMBNAIL_SIZE } from '../../components/lists/PlaceThumbnail';
import { SyncStatusBanner } from '../../components/lists/SyncNotices';
import { useListNameForm } from '../../components/lists/useListNameForm';
import { SheetPanel } from '../../components/SheetPanel';
import { Touchable } from '../../components/Touchable';
import { containsPlace } from '../../domain/listRules';
import { useListActions } from '../../hooks/useListActions';
import { useLists } from '../../hooks/useLists';
import { useFeedback, usePlatform } from '../../hooks/useServices';
import { usePlaceName } from '../../hooks/useTrip';
import type { MainScreenProps } from '../../navigation/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { ListOption } from './ListOption';

export function SaveToListScreen({
  navigation,
  route,
}: MainScreenProps<'SaveToList'>): ReactElement {
  const { placeId } = route.params;
  const { t } = useTranslation(['lists', 'common']);
  const styles = useStyles();
  const { haptics } = usePlatform();
  const { showToast } = useFeedback();
  const getPlaceName = usePlaceName();
  const lists = useLists((state) => state.lists);
  const { checkListLimit, createList, addPlace, removePlace } = useListActions();
  const nameForm = useListNameForm();
  const [isCreating, setIsCreating] = useState(lists.length === 0);

  function closeSheet(): void {
    // The panel can report its closing twice: for the button, and when it has slid out.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function startCreating(): void {
    if (checkListLimit()) {
      setIsCreating(true);
    }
  }

  function saveToNewList(name: string): void {
    closeSheet();
    addPlace(createList(name), placeId);
    haptics.trigger('success');
    showToast({ message: t('toasts.saved', { list: name }) });
  }

  function togglePlace(list: TripList): void {
    if (containsPlace(list, placeId)) {
      removePlace(list, placeId);
    } else if (addPlace(list.id, placeId)) {
      haptics.trigger('success');
    }
  }

  return (
    <SheetPanel title={t('save.title')} onClose={closeSheet}>
      <AppText variant="callout" color="textSecondary" style={styles.placeName}>
        {getPlaceName(placeId)}
      </AppText>
      {isCreating ? (
        <ListNameForm
          form={nameForm}
          submitLabel={t('save.createAndSave')}
          onSubmit={saveToNewList}
        />
      ) : (
        <Touchable onPress={startCreating} style={styles.newListRow}>
          <View style={styles.newListTile}>
            <Icon icon={faPlus} size={18} color="primary" />
          </View>
          <AppText variant="name" color="primary">
            {t('newList')}
          </AppText>
        </Touchable>
      )}
      {lists.map((list) => (
        <ListOption
          key={list.id}
          list={list}
          isChecked={containsPlace(list, placeId)}
          onPress={() => togglePlace(list)}
        />
      ))}
      <SyncStatusBanner />
      {!isCreating && (
        <Button label={t('common:actions.done')} onPress={closeSheet} style={styles.doneButton} />
      )}
    </SheetPanel>
  );
}

const useStyles = createThemedStyles((colors) => ({
  placeName: { marginTop: -spacing.md },
  newListRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  newListTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.primarySoft,
  },
  doneButton: { marginTop: spacing.xs },
}));
