import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Place } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { CATEGORY_ICONS } from '../../../components/placeIcons';
import { Touchable } from '../../../components/Touchable';
import { computeDistanceKm } from '../../../domain/geo';
import { useLocation } from '../../../hooks/useExplore';
import { useFormatter } from '../../../hooks/useFormatter';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { OpenStatusBadge } from './OpenStatusBadge';

export function PlaceHeading({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const { formatDecimal, formatDistance, formatInteger } = useFormatter();
  const navigation = useNavigation();
  const userPosition = useLocation((state) => state.position);
  const { category, averageRating, reviewCount } = place;

  const distance = userPosition && formatDistance(computeDistanceKm(userPosition, place));
  const reviewCountText = t('reviews.count', {
    count: reviewCount,
    formattedCount: formatInteger(reviewCount),
  });

  return (
    <View style={styles.heading}>
      <View style={styles.line}>
        <Icon icon={CATEGORY_ICONS[category]} size={13} color={category} />
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          <AppText variant="captionStrong" color={category}>
            {t(`common:categories.${category}`)}
          </AppText>
          {` · ${place.town}`}
          {distance !== null && ` · ${t('detail.distance', { distance })}`}
        </AppText>
      </View>
      <AppText variant="largeTitle" role="heading">
        {place.name}
      </AppText>
      <View style={styles.facts}>
        <OpenStatusBadge hours={place.hours} />
        {averageRating !== null && (
          <Touchable
            aria-label={`${t('reviews.rating', { rating: formatDecimal(averageRating) })}, ${reviewCountText}`}
            onPress={() => navigation.navigate('PlaceReviews', { placeId: place.id })}
            style={[styles.line, styles.rating]}
          >
            <Icon icon={faStar} size={14} color="star" />
            <AppText variant="captionStrong">{formatDecimal(averageRating)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {reviewCountText}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  // The negative margin keeps the touch target from adding height to the line.
  rating: { minHeight: MIN_TOUCH_SIZE, marginVertical: -spacing.md },
});
