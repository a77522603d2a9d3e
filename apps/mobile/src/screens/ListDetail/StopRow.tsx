import { faGripLines } from '@fortawesome/free-solid-svg-icons/faGripLines';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PlaceThumbnail } from '../../components/lists/PlaceThumbnail';
import { Touchable } from '../../components/Touchable';
import type { TripStop } from '../../domain/trip';
import { usePlaceName } from '../../hooks/useTrip';
import { createThemedStyles, radii, spacing } from '../../theme';
import { StopNumber } from './StopNumber';
import { StopStatus } from './StopStatus';
import { DRAG_HANDLE_WIDTH } from './useDragGesture';
import type { StopActions } from './useStopActions';

interface StopRowProps {
  stop: TripStop;
  actions: StopActions;
  canStartDrag: () => boolean;
  onPress: () => void;
}

export function StopRow({ stop, actions, canStartDrag, onPress }: StopRowProps): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const getPlaceName = usePlaceName();
  const startDrag = useReorderableDrag();
  const { placeId, position } = stop.item;

  const screenReaderActions = [
    { name: 'moveUp', toIndex: position - 1 } as const,
    { name: 'moveDown', toIndex: position + 1 } as const,
  ]
    .filter(({ toIndex }) => actions.canMoveTo(toIndex))
    .map(({ name, toIndex }) => ({
      name,
      label: t(`stop.${name}`),
      run: () => actions.moveStop(position, toIndex),
    }));

  return (
    <View style={styles.row}>
      <Touchable
        testID="stop"
        onPress={onPress}
        accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          screenReaderActions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        style={styles.content}
      >
        <StopNumber number={stop.number} />
        <PlaceThumbnail place={stop.place} fallbackIcon={faLocationDot} />
        <View style={styles.texts}>
          <AppText variant="name" color={stop.place ? 'text' : 'textSecondary'} numberOfLines={3}>
            {getPlaceName(placeId)}
          </AppText>
          <StopStatus stop={stop} />
        </View>
      </Touchable>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-handle-${placeId}`}
        onPressIn={() => canStartDrag() && startDrag()}
        style={styles.dragHandle}
      >
        <Icon icon={faGripLines} size={17} color="textSecondary" />
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', borderRadius: radii.md, backgroundColor: colors.elevated },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
  dragHandle: { width: DRAG_HANDLE_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
