import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place, TripList } from '../../api/types';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { proposeBestOrder } from '../../domain/bestOrder';
import { useFormatter } from '../../hooks/useFormatter';
import { useListActions } from '../../hooks/useListActions';
import { usePlatform, useUserServices } from '../../hooks/useServices';
import { useTripText } from '../../hooks/useTripText';
import { createThemedStyles, radii, spacing } from '../../theme';
import { StopNumber } from './StopNumber';

interface BestOrderPreviewProps {
  list: TripList;
  /** The listed places of `list`, in order. */
  places: Place[];
  onDone: () => void;
}

export function BestOrderPreview({ list, places, onDone }: BestOrderPreviewProps): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const styles = useStyles();
  const { haptics } = usePlatform();
  const { trackUsage } = useUserServices();
  const { formatDistance } = useFormatter();
  const { formatDuration } = useTripText();
  const { editList, offerUndo } = useListActions();
  const proposal = useMemo(() => proposeBestOrder(places, list), [places, list]);

  if (!proposal) {
    return (
      <>
        <EmptyState
          icon={faCheck}
          title={t('bestOrder.optimalTitle')}
          message={t('bestOrder.optimalMessage', { place: places[0]?.name })}
          style={styles.optimalMessage}
        />
        <Button variant="secondary" label={t('common:actions.done')} onPress={onDone} />
      </>
    );
  }

  function applyOrder(orderedPlaces: Place[]): void {
    onDone();
    editList(list.id, { type: 'reorder', placeIds: orderedPlaces.map(({ id }) => id) });
    offerUndo(t('toasts.reordered'), list.id, {
      type: 'reorder',
      placeIds: places.map(({ id }) => id),
    });
    haptics.trigger('success');
    trackUsage('route_optimized');
  }

  const { currentMinutes, savedMinutes, savedKm, newlyClosedPlaces } = proposal;
  return (
    <>
      <View style={styles.summary}>
        <AppText variant="title" color="success">
          {t('bestOrder.saving', { duration: formatDuration(savedMinutes) })}
        </AppText>
        <AppText variant="callout">
          {t('bestOrder.comparison', {
            proposed: formatDuration(currentMinutes - savedMinutes),
            current: formatDuration(currentMinutes),
            distance: formatDistance(savedKm),
          })}
        </AppText>
      </View>
      {newlyClosedPlaces.length > 0 && (
        <Banner
          icon={faTriangleExclamation}
          tone="warning"
          message={t('bestOrder.newlyClosed', {
            places: newlyClosedPlaces.map(({ name }) => name).join(', '),
          })}
        />
      )}
      <Button label={t('bestOrder.apply')} onPress={() => applyOrder(proposal.places)} />
      <View style={styles.stops}>
        {proposal.places.map((place, index) => (
          <View key={place.id} accessible style={styles.stop}>
            <StopNumber number={index + 1} />
            <AppText variant="name" style={styles.stopName}>
              {place.name}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {index === 0 && t('bestOrder.start')}
              {places[index] !== place &&
                t('bestOrder.previousNumber', { number: places.indexOf(place) + 1 })}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  optimalMessage: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  summary: {
    gap: 2,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.successSoft,
  },
  stops: { gap: spacing.md, paddingTop: spacing.xs },
  stop: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stopName: { flex: 1 },
}));
