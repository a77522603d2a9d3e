import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { THUMBNAIL_SIZE } from '../../components/lists/PlaceThumbnail';
import { NO_CONNECTION_ICON } from '../../components/noConnectionIcon';
import { Skeleton } from '../../components/Skeleton';
import type { Trip } from '../../domain/trip';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useCatalogue } from '../../hooks/useServices';
import { radii, spacing } from '../../theme';

const SKELETON_ROW_KEYS = [0, 1, 2];

/** Explains the figures below the stops, or why there are no stops to show. */
export function StopListFooter({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation(['lists', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const catalogue = useCatalogue((state) => state);

  if (trip.stops.length === 0) {
    return (
      <EmptyState
        icon={faBookmark}
        title={t('detail.emptyTitle')}
        message={t('detail.emptyMessage')}
        style={styles.message}
      >
        <Button
          size="small"
          label={t('empty.explore')}
          onPress={() => navigation.navigate('Tabs', { screen: 'MapTab' })}
        />
      </EmptyState>
    );
  }

  if (catalogue.status === 'failed') {
    return (
      <EmptyState
        icon={NO_CONNECTION_ICON}
        title={t('detail.placesFailed')}
        message={getErrorMessage(catalogue.syncError)}
        style={styles.message}
      >
        <Button
          size="small"
          label={t('common:actions.retry')}
          onPress={() => void catalogue.sync()}
        />
      </EmptyState>
    );
  }

  if (catalogue.status === 'loading') {
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.skeletons}>
        {SKELETON_ROW_KEYS.map((key) => (
          <View key={key} style={styles.skeletonRow}>
            <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} borderRadius={radii.sm} />
            <Skeleton width="55%" height={16} />
          </View>
        ))}
      </View>
    );
  }

  const hasSchedule = trip.stops.some((stop) => stop.schedule?.arrivalStatus);
  return (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      {trip.total ? t('detail.estimateNote') : t('detail.oneStop')}
      {hasSchedule && ` ${t('detail.scheduleNote')}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.sm },
  skeletons: { gap: spacing.xl, padding: spacing.lg },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
