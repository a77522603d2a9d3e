import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Place } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { PlaceRow } from '../../components/PlaceRow';
import { addsBridgeCrossing, type Detour } from '../../domain/alongTheWay';
import { useListActions } from '../../hooks/useListActions';
import { usePlatform } from '../../hooks/useServices';
import { useTripText } from '../../hooks/useTripText';
import { createThemedStyles } from '../../theme';

interface DetourRowProps {
  listId: string;
  detour: Detour<Place>;
}

export function DetourRow({ listId, detour }: DetourRowProps): ReactElement {
  const { place, addedMinutes, previousStop, nextStop } = detour;
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const { formatDuration } = useTripText();
  const { addPlace, offerUndo } = useListActions();

  const note = [
    addedMinutes > 0 ? `+${formatDuration(addedMinutes)}` : t('alongTheWay.noDetour'),
    addsBridgeCrossing(detour)
      ? t('leg.olandBridge')
      : t('alongTheWay.after', { place: previousStop.name }),
  ].join(' · ');

  function insertPlace(): void {
    if (addPlace(listId, place.id, nextStop?.id)) {
      haptics.trigger('success');
      offerUndo(t('toasts.placeAdded', { place: place.name }), listId, {
        type: 'removePlace',
        placeId: place.id,
      });
    }
  }

  return (
    <PlaceRow
      place={place}
      note={note}
      onPress={(placeId) => navigation.navigate('PlaceDetail', { placeId })}
      trailing={
        <IconButton
          icon={faPlus}
          color="primary"
          label={t('alongTheWay.add', { place: place.name })}
          onPress={insertPlace}
          style={styles.addButton}
        />
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  addButton: { backgroundColor: colors.primarySoft },
}));
