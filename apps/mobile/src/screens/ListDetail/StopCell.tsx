import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { SwipeToRemove } from '../../components/lists/SwipeToRemove';
import type { TripStop } from '../../domain/trip';
import { createThemedStyles, radii, shadows, spacing } from '../../theme';
import { LegRow } from './LegRow';
import { StopRow } from './StopRow';
import type { StopActions } from './useStopActions';

interface StopCellProps {
  stop: TripStop;
  actions: StopActions;
  canStartDrag: () => boolean;
  onPress: (placeId: string) => void;
}

/** The unit that is dragged: a stop, and the leg that leaves it. */
export function StopCell({ stop, actions, canStartDrag, onPress }: StopCellProps): ReactElement {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const isDragged = useIsActive();
  const { item, leg } = stop;

  return (
    <>
      <View style={isDragged && styles.lifted}>
        <SwipeToRemove
          label={t('stop.remove')}
          onRemove={() => actions.removeStop(item.placeId)}
          actionStyle={styles.swipeAction}
        >
          <StopRow
            stop={stop}
            actions={actions}
            canStartDrag={canStartDrag}
            onPress={() => onPress(item.placeId)}
          />
        </SwipeToRemove>
      </View>
      <View style={[styles.legSlot, isDragged && styles.hidden]}>
        {leg && <LegRow leg={leg} onNavigate={() => actions.navigateTo(leg.destination)} />}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lifted: { borderRadius: radii.md, backgroundColor: colors.elevated, boxShadow: shadows.floating },
  swipeAction: { marginVertical: spacing.xs, marginRight: spacing.lg },
  legSlot: { minHeight: spacing.md },
  hidden: { opacity: 0 },
}));
