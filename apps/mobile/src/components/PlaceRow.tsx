import { faGem } from '@fortawesome/free-solid-svg-icons/faGem';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Place } from '../api/types';
import { useFormatter } from '../hooks/useFormatter';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SavedBadge } from './lists/SavedBadge';
import { OpenStatusText } from './OpenStatusText';
import { CATEGORY_ICONS } from './placeIcons';
import { PlacePhoto } from './PlacePhoto';
import { Touchable } from './Touchable';

export const PLACE_ROW_PHOTO_SIZE = 72;

/** From this scale, the distance gets its own line, so that names break only between words. */
const LARGE_FONT_SCALE = 1.3;

interface PlaceRowProps {
  place: Place;
  distanceKm?: number;
  /** Replaces the line with the open status and the rating. */
  note?: string;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
  onPress: (placeId: string) => void;
}

/** A place in a list. It brings its own side gutter. */
export const PlaceRow = memo(function PlaceRow({
  place,
  distanceKm,
  note,
  trailing,
  onPress,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const isTextLarge = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;

  const distance = distanceKm !== undefined && (
    <AppText variant="caption" color="textSecondary" style={styles.distance}>
      {formatDistance(distanceKm)}
    </AppText>
  );

  return (
    <View style={styles.row}>
      <Touchable testID="place-row" onPress={() => onPress(place.id)} style={styles.button}>
        <View>
          <PlacePhoto
            category={place.category}
            path={place.photos[0]?.thumbnailUrl}
            style={styles.photo}
          />
          <SavedBadge placeId={place.id} />
        </View>
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <View style={styles.title}>
              <AppText variant="name" numberOfLines={2} style={styles.shrinkable}>
                {place.name}
              </AppText>
              {place.isGem && (
                <View role="img" aria-label={t('hiddenGem')} style={styles.gem}>
                  <Icon icon={faGem} size={13} color="gem" />
                </View>
              )}
            </View>
            {!isTextLarge && distance}
          </View>
          <View style={styles.line}>
            <Icon icon={CATEGORY_ICONS[place.category]} size={13} color={place.category} />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.shrinkable}
            >
              {`${t(`categories.${place.category}`)} · ${place.town}`}
            </AppText>
          </View>
          {isTextLarge && distance}
          {note === undefined ? (
            <View style={styles.statusLine}>
              <OpenStatusText hours={place.hours} />
              {place.averageRating !== null && <Rating rating={place.averageRating} />}
            </View>
          ) : (
            <AppText variant="captionStrong" color="primary">
              {note}
            </AppText>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
});

function Rating({ rating }: { rating: number }): ReactElement {
  const { t } = useTranslation('map');
  const ratingText = useFormatter().formatDecimal(rating);

  return (
    <View role="img" aria-label={t('rating', { rating: ratingText })} style={styles.rating}>
      <Icon icon={faStar} size={12} color="star" />
      <AppText variant="caption" color="textSecondary">
        {ratingText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  photo: { width: PLACE_ROW_PHOTO_SIZE, height: PLACE_ROW_PHOTO_SIZE, borderRadius: radii.md },
  texts: { flex: 1, gap: 3 },
  titleLine: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  gem: { marginTop: 5 },
  distance: { marginTop: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  shrinkable: { flexShrink: 1 },
});
