import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import type { Place } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { PlacePhoto } from '../../../components/PlacePhoto';
import { usePhotoCredits } from '../../../hooks/usePhotoCredits';
import { usePlatform } from '../../../hooks/useServices';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { CONTENT_OVERLAP, usePhotoHeight } from '../hooks/usePhotoHeight';
import { StatusBarScrim } from './StatusBarScrim';

interface PhotoCarouselProps {
  place: Place;
  scrollOffset: SharedValue<number>;
}

const PARALLAX_RATIO = 0.4;

export function PhotoCarousel({ place, scrollOffset }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const navigation = useNavigation();
  const { Pager } = usePlatform();
  const height = usePhotoHeight();
  const { getCredit, markLoaded } = usePhotoCredits();
  const [photoIndex, setPhotoIndex] = useState(0);
  const { category, photos } = place;

  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, scrollOffset.get()) * parallaxRatio }],
  }));

  return (
    <View style={[styles.frame, { height }]}>
      <Animated.View style={[styles.fill, parallaxStyle]}>
        {photos.length === 0 ? (
          <PlacePhoto category={category} path={undefined} style={styles.fill} />
        ) : (
          <Pager style={styles.fill} onIndexChange={setPhotoIndex}>
            {photos.map((photo, index) => (
              <Pressable
                key={photo.url}
                role="button"
                aria-label={t('photos.open', { number: index + 1, total: photos.length })}
                onPress={() =>
                  navigation.navigate('PhotoViewer', { placeId: place.id, initialIndex: index })
                }
                style={styles.fill}
              >
                <PlacePhoto
                  category={category}
                  path={photo.url}
                  onLoad={() => markLoaded(photo)}
                  style={styles.fill}
                />
              </Pressable>
            ))}
          </Pager>
        )}
        <StatusBarScrim />
      </Animated.View>
      <View style={styles.caption}>
        <AppText variant="caption" color="onPhoto" numberOfLines={2}>
          {getCredit(photos[photoIndex])}
          {photos.length > 1 && ` · ${photoIndex + 1}/${photos.length}`}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  caption: {
    position: 'absolute',
    right: spacing.lg,
    bottom: CONTENT_OVERLAP + spacing.md,
    maxWidth: '80%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.sm,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
}));
