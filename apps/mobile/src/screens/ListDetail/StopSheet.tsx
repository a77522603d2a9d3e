import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faLocationArrow } from '@fortawesome/free-solid-svg-icons/faLocationArrow';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripList } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { TripStop } from '../../domain/trip';
import { getVisitMinutes } from '../../domain/tripSchedule';
import { usePlaceName } from '../../hooks/useTrip';
import { spacing } from '../../theme';
import { StopStatus } from './StopStatus';
import type { StopActions } from './useStopActions';
import { VisitLengthRow } from './VisitLengthRow';

interface StopSheetProps {
  list: TripList;
  /** The sheet is open while this is defined. */
  stop: TripStop | undefined;
  actions: StopActions;
  onClose: () => void;
}

export function StopSheet({ stop, ...menuProps }: StopSheetProps): ReactElement {
  const getPlaceName = usePlaceName();

  return (
    <Sheet
      isVisible={stop !== undefined}
      title={stop ? getPlaceName(stop.item.placeId) : ''}
      onClose={menuProps.onClose}
      isEdgeToEdge
    >
      {stop && <StopMenu {...menuProps} stop={stop} />}
    </Sheet>
  );
}

function StopMenu({
  list,
  stop,
  actions,
  onClose,
}: StopSheetProps & { stop: TripStop }): ReactElement {
  const { t } = useTranslation('lists');
  const navigation = useNavigation();
  const { place, schedule } = stop;
  const { placeId, position } = stop.item;

  function closeBefore(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <>
      <View style={styles.status}>
        <StopStatus stop={stop} />
      </View>
      {place && (
        <>
          <ListRow
            icon={faCircleInfo}
            label={t('stop.view')}
            hasChevron
            onPress={closeBefore(() => navigation.navigate('PlaceDetail', { placeId }))}
          />
          {schedule?.arrivalStatus && (
            <VisitLengthRow
              minutes={getVisitMinutes(place, list.items)}
              onChange={(minutes) => actions.setVisitMinutes(placeId, minutes)}
            />
          )}
          <ListRow
            icon={faLocationArrow}
            label={t('stop.navigate')}
            onPress={closeBefore(() => actions.navigateTo(place))}
          />
        </>
      )}
      {actions.canMoveTo(position - 1) && (
        <ListRow
          icon={faArrowUp}
          label={t('stop.moveUp')}
          onPress={closeBefore(() => actions.moveStop(position, position - 1))}
        />
      )}
      {actions.canMoveTo(position + 1) && (
        <ListRow
          icon={faArrowDown}
          label={t('stop.moveDown')}
          onPress={closeBefore(() => actions.moveStop(position, position + 1))}
        />
      )}
      <ListRow
        icon={faTrashCan}
        label={t('stop.removeFromList')}
        isDestructive
        onPress={closeBefore(() => actions.removeStop(placeId))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: -spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
