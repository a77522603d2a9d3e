import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RATINGS } from '../domain/reviews';
import { useFormatter } from '../hooks/useFormatter';
import { Icon } from './Icon';

interface RatingStarsProps {
  rating: number;
  size?: number;
}

/** Five stars, filled to the nearest half. */
export function RatingStars({ rating, size = 14 }: RatingStarsProps): ReactElement {
  const { t } = useTranslation('place');
  const { formatDecimal } = useFormatter();
  const roundedRating = Math.round(rating * 2) / 2;
  const ratingText = Number.isInteger(rating) ? rating : formatDecimal(rating);

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.rating', { rating: ratingText })}
      style={styles.stars}
    >
      {RATINGS.map((star) => (
        <View key={star}>
          <Icon icon={faStar} size={size} color={star <= roundedRating ? 'star' : 'handle'} />
          {star - 0.5 === roundedRating && (
            <View style={[styles.leftHalf, { width: size / 2 }]}>
              <Icon icon={faStar} size={size} color="star" />
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row', gap: 2 },
  leftHalf: { position: 'absolute', overflow: 'hidden' },
});
