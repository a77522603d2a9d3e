import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Review } from '../../api/reviews';
import { toStockholmTime } from '../../domain/stockholmTime';
import { useFormatter } from '../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { RatingStars } from '../RatingStars';
import { Touchable } from '../Touchable';
import { AuthorAvatar } from './AuthorAvatar';

interface ReviewRowProps {
  review: Review;
  isOwn: boolean;
  onOptionsPress: (review: Review) => void;
}

const COLLAPSED_LINE_COUNT = 5;
const MAX_UNCOLLAPSED_LENGTH = 320;

function isLongText(text: string): boolean {
  return text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
}

export const ReviewRow = memo(function ReviewRow({
  review,
  isOwn,
  onOptionsPress,
}: ReviewRowProps) {
  const { t } = useTranslation('place');
  const { formatDate } = useFormatter();
  // An id rather than a flag, because FlashList reuses the row for other reviews.
  const [expandedReviewId, setExpandedReviewId] = useState<string>();
  const isCollapsed = isLongText(review.text) && expandedReviewId !== review.id;
  const { isoDate } = toStockholmTime(new Date(review.createdAt)).day;

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <AuthorAvatar name={review.authorLabel} isOwn={isOwn} />
        <View style={styles.byline}>
          <AppText variant="calloutStrong" numberOfLines={2}>
            {isOwn ? t('reviews.own') : review.authorLabel}
          </AppText>
          <View style={styles.details}>
            <RatingStars rating={review.rating} size={13} />
            <AppText variant="caption" color="textSecondary">
              {formatDate(isoDate, 'full')}
              {review.updatedAt !== review.createdAt && ` · ${t('reviews.edited')}`}
            </AppText>
          </View>
        </View>
        {!isOwn && (
          <IconButton
            icon={faEllipsis}
            color="textSecondary"
            label={t('moderation.options', { name: review.authorLabel })}
            onPress={() => onOptionsPress(review)}
            style={styles.options}
          />
        )}
      </View>
      {review.text !== '' && (
        <AppText variant="callout" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}>
          {review.text}
        </AppText>
      )}
      {isCollapsed && (
        <Touchable onPress={() => setExpandedReviewId(review.id)} style={styles.readMore}>
          <AppText variant="calloutStrong" color="primary">
            {t('reviews.readMore')}
          </AppText>
        </Touchable>
      )}
      {review.isHidden && <Banner icon={faEyeSlash} tone="warning" message={t('reviews.hidden')} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  byline: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  options: { marginHorizontal: -spacing.md },
  readMore: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
  },
});
