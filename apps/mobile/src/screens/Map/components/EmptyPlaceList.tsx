import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { PLACE_ROW_PHOTO_SIZE } from '../../../components/PlaceRow';
import { Skeleton } from '../../../components/Skeleton';
import { EMPTY_FILTERS, hasActiveFilters } from '../../../domain/placeFilters';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useExplore } from '../../../hooks/useExplore';
import { useCatalogue } from '../../../hooks/useServices';
import { radii, spacing } from '../../../theme';

const SKELETON_ROW_COUNT = 6;

/** Explains why the list has no rows: the first sync, its failure, or the filters. */
export function EmptyPlaceList(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const getErrorMessage = useErrorMessage();
  const { status, syncError, sync } = useCatalogue((state) => state);
  const isFiltered = useExplore((state) => hasActiveFilters(state.filters));
  const setFilters = useExplore((state) => state.setFilters);

  if (status === 'loading') {
    return <SkeletonRows />;
  }

  if (status === 'failed') {
    return (
      <Message title={t('catalogue.failedTitle')} text={getErrorMessage(syncError)}>
        <Button size="small" label={t('common:actions.retry')} onPress={() => void sync()} />
      </Message>
    );
  }

  if (isFiltered) {
    return (
      <Message title={t('empty.filteredTitle')} text={t('empty.filteredMessage')}>
        <Button
          size="small"
          variant="secondary"
          label={t('empty.clearFilters')}
          onPress={() => setFilters(EMPTY_FILTERS)}
        />
      </Message>
    );
  }

  return <Message title={t('empty.title')} text={t('empty.message')} />;
}

/** More compact than EmptyState, so that its button fits the half sheet of a small phone. */
function Message({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.message}>
      <AppText variant="name" role="heading" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.messageText}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

function SkeletonRows(): ReactElement {
  const { t } = useTranslation('map');

  return (
    <View accessible role="progressbar" aria-label={t('catalogue.loading')} style={styles.skeleton}>
      <AppText variant="caption" color="textSecondary">
        {t('catalogue.loading')}
      </AppText>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton
            width={PLACE_ROW_PHOTO_SIZE}
            height={PLACE_ROW_PHOTO_SIZE}
            borderRadius={radii.md}
          />
          <View style={styles.skeletonTexts}>
            <Skeleton width="62%" height={16} />
            <Skeleton width="80%" height={11} />
            <Skeleton width="40%" height={11} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  messageText: { marginBottom: spacing.sm },
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  skeletonTexts: { flex: 1, gap: 10 },
});
