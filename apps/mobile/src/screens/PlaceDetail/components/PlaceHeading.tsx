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

// In the large title, such a name takes three lines or breaks inside a word on a narrow phone.
const LONG_NAME_PATTERN = /.{28}|\S{17}/;

export function PlaceHeading({ place }: { place: Place }): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const { formatDecimal, formatDistance, formatInteger } = useFormatter();
  const navigation = useNavigation();
  const userPosition = useLocation((state) => state.position);
  const { category, averageRating, reviewCount } = place;

  const distance = userPosition && formatDistance(computeDistanceKm(userPosition, place));

  return (
    <View style={styles.heading}>
      <View accessible style={[styles.line, styles.wrappingLine]}>
        <Icon icon={CATEGORY_ICONS[category]} size={13} color={category} />
        <AppText variant="captionStrong" color={category}>
          {t(`common:categories.${category}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {distance === null ? `· ${place.town}` : `· ${place.town} ·`}
        </AppText>
        {distance !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('detail.distance', { distance })}
          </AppText>
        )}
      </View>
      <AppText variant={LONG_NAME_PATTERN.test(place.name) ? 'title' : 'largeTitle'} role="heading">
        {place.name}
      </AppText>
      <View style={styles.facts}>
        <OpenStatusBadge hours={place.hours} />
        {averageRating !== null && (
          <Touchable
            onPress={() => navigation.navigate('PlaceReviews', { placeId: place.id })}
            style={[styles.line, styles.rating]}
          >
            <View
              role="img"
              aria-label={t('reviews.rating', { rating: formatDecimal(averageRating) })}
              style={styles.line}
            >
              <Icon icon={faStar} size={14} color="star" />
              <AppText variant="captionStrong">{formatDecimal(averageRating)}</AppText>
            </View>
            <AppText variant="caption" color="textSecondary">
              {t('reviews.count', {
                count: reviewCount,
                formattedCount: formatInteger(reviewCount),
              })}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrappingLine: { flexWrap: 'wrap', rowGap: 0, columnGap: spacing.xs },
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
