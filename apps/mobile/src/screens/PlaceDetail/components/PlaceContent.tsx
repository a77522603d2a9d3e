import { useState, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '../../../api/types';
import { useReviews } from '../../../hooks/useReviews';
import { useCatalogue } from '../../../hooks/useServices';
import { createThemedStyles, spacing, useTheme } from '../../../theme';
import { CONTENT_OVERLAP } from '../hooks/usePhotoHeight';
import { CollapsingHeader } from './CollapsingHeader';
import { DirectionsBar } from './DirectionsBar';
import { HoursSection } from './HoursSection';
import { LocationSection } from './LocationSection';
import { NearbySection } from './NearbySection';
import { PhotoCarousel } from './PhotoCarousel';
import { PlaceDescription } from './PlaceDescription';
import { PlaceHeading } from './PlaceHeading';
import { ReviewsSection } from './ReviewsSection';

export function PlaceContent({ place }: { place: Place }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const placeReviews = useReviews(place.id);
  const syncCatalogue = useCatalogue((state) => state.sync);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  async function refreshPlace(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([syncCatalogue(), placeReviews.refresh()]);
    setIsRefreshing(false);
  }

  return (
    <View style={styles.screen}>
      <CollapsingHeader place={place} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshPlace}
            progressViewOffset={insets.top}
            tintColor={colors.textSecondary}
          />
        }
      >
        <PhotoCarousel
          // Changed photos start at the first page, because the old index may no longer exist.
          key={place.photos.map(({ url }) => url).join()}
          place={place}
          scrollOffset={scrollOffset}
        />
        <View style={styles.content}>
          <View style={styles.introduction}>
            <PlaceHeading place={place} />
            <PlaceDescription place={place} />
          </View>
          <HoursSection place={place} />
          <LocationSection place={place} />
          <ReviewsSection place={place} placeReviews={placeReviews} />
          <NearbySection place={place} />
        </View>
      </Animated.ScrollView>
      <DirectionsBar place={place} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    gap: 28,
    marginTop: -CONTENT_OVERLAP,
    padding: spacing.lg,
    paddingTop: 20,
    borderTopLeftRadius: CONTENT_OVERLAP,
    borderTopRightRadius: CONTENT_OVERLAP,
    backgroundColor: colors.background,
  },
  introduction: { gap: 14 },
}));
