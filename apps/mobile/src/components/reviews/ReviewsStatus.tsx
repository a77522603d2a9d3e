import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { PlaceReviews } from '../../hooks/useReviews';
import { useIsOnline } from '../../hooks/useServices';
import { radii, spacing } from '../../theme';
import { Banner } from '../Banner';
import { NO_CONNECTION_ICON } from '../noConnectionIcon';
import { Skeleton } from '../Skeleton';
import { AVATAR_SIZE } from './AuthorAvatar';

/** Takes the place of reviews that have not loaded: offline note, error or skeleton. */
export function ReviewsStatus({ placeReviews }: { placeReviews: PlaceReviews }): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { error, isFetching, retry } = placeReviews;

  if (!isOnline) {
    return <Banner icon={NO_CONNECTION_ICON} message={t('reviews.offline')} />;
  }

  if (error && !isFetching) {
    return (
      <Banner
        icon={faCircleExclamation}
        tone="error"
        message={getErrorMessage(error)}
        action={{ label: t('common:actions.retry'), onPress: retry }}
      />
    );
  }

  return (
    <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.skeleton}>
      <View style={styles.header}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.pill} />
        <View style={styles.byline}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="65%" height={12} />
        </View>
      </View>
      <Skeleton height={14} />
      <Skeleton width="70%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.sm, paddingVertical: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  byline: { flex: 1, gap: spacing.sm },
});
