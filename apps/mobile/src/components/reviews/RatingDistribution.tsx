import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RatingSummary } from '../../api/reviews';
import { RATINGS } from '../../domain/reviews';
import { useFormatter } from '../../hooks/useFormatter';
import { createThemedStyles, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { RatingStars } from '../RatingStars';

const DESCENDING_RATINGS = [...RATINGS].reverse();

/** The average beside a bar for each rating. Without reviews, it invites the first one. */
export function RatingDistribution({ summary }: { summary: RatingSummary }): ReactElement {
  const { t } = useTranslation('place');
  const { formatDecimal, formatInteger } = useFormatter();
  const styles = useStyles();
  const { averageRating, reviewCount, ratingCounts } = summary;

  if (averageRating === null) {
    return (
      <View style={[styles.card, styles.emptyCard]}>
        <View aria-hidden>
          <RatingStars rating={0} size={20} />
        </View>
        <AppText variant="name" isCentered>
          {t('reviews.emptyTitle')}
        </AppText>
        <AppText variant="callout" color="textSecondary" isCentered>
          {t('reviews.emptyMessage')}
        </AppText>
      </View>
    );
  }

  function formatReviewCount(count: number): string {
    return t('reviews.count', { count, formattedCount: formatInteger(count) });
  }

  return (
    <View style={styles.card}>
      <View style={styles.average}>
        <AppText variant="largeTitle" aria-hidden style={styles.averageText}>
          {formatDecimal(averageRating)}
        </AppText>
        <RatingStars rating={averageRating} size={16} />
        <AppText variant="caption" color="textSecondary" isCentered>
          {formatReviewCount(reviewCount)}
        </AppText>
      </View>
      <View style={styles.bars}>
        {DESCENDING_RATINGS.map((rating) => {
          const count = ratingCounts[rating - 1] ?? 0;
          const label = `${t('reviews.stars', { count: rating })}: ${formatReviewCount(count)}`;

          return (
            <View key={rating} accessible role="img" aria-label={label} style={styles.barRow}>
              <AppText variant="caption" color="textSecondary" style={styles.barLabel}>
                {rating}
              </AppText>
              <View style={styles.track}>
                <View style={[styles.bar, { width: `${(100 * count) / reviewCount}%` }]} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  emptyCard: { flexDirection: 'column', gap: 6, paddingVertical: spacing.xl },
  average: { maxWidth: '55%', alignItems: 'center', gap: spacing.xs },
  averageText: { fontSize: 44, lineHeight: 48 },
  bars: { flex: 1, gap: 1 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  barLabel: { fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.star },
}));
