import { faBookmark as faBookmarkOutline } from '@fortawesome/free-regular-svg-icons/faBookmark';
import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Place } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { buildPlaceUrl } from '../../../domain/appLinks';
import { useIsPlaceSaved } from '../../../hooks/useIsPlaceSaved';
import { useFeedback, usePlatform } from '../../../hooks/useServices';
import { createThemedStyles, MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { CONTENT_OVERLAP, usePhotoHeight } from '../hooks/usePhotoHeight';

interface CollapsingHeaderProps {
  place: Place;
  scrollOffset: SharedValue<number>;
}

const FADE_DISTANCE = 48;

/** Buttons that float over the photo, and become a titled bar when the content reaches them. */
export function CollapsingHeader({ place, scrollOffset }: CollapsingHeaderProps): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { config, sharing } = usePlatform();
  const { showToast } = useFeedback();
  const isSaved = useIsPlaceSaved(place.id);
  const [isFloating, setIsFloating] = useState(true);

  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const barHeight = paddingTop + MIN_TOUCH_SIZE + spacing.sm;
  const collapseOffset = usePhotoHeight() - CONTENT_OVERLAP - barHeight;

  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - collapseOffset, [-FADE_DISTANCE, 0], [0, 1], 'clamp'),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get() - collapseOffset,
      [FADE_DISTANCE, 2 * FADE_DISTANCE],
      [0, 1],
      'clamp',
    ),
  }));
  useAnimatedReaction(
    () => scrollOffset.get() < collapseOffset,
    (isOverPhoto, wasOverPhoto) => {
      if (wasOverPhoto !== null && isOverPhoto !== wasOverPhoto) {
        scheduleOnRN(setIsFloating, isOverPhoto);
      }
    },
  );

  function sharePlace(): void {
    const url = buildPlaceUrl(config.apiUrl, place.id);

    sharing
      .shareText(t('detail.shareText', { name: place.name, url }))
      .catch(() => showToast({ message: t('common:errors.unexpected') }));
  }

  return (
    <View style={[styles.bar, { paddingTop }]} pointerEvents={isFloating ? 'box-none' : 'auto'}>
      <Animated.View pointerEvents="none" style={[styles.background, backgroundStyle]} />
      <IconButton
        icon={faChevronLeft}
        label={t('common:actions.back')}
        isFloating={isFloating}
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden pointerEvents="none" style={[styles.title, titleStyle]}>
        <AppText variant="name" numberOfLines={1}>
          {place.name}
        </AppText>
      </Animated.View>
      <IconButton
        icon={faArrowUpFromBracket}
        label={t('detail.share')}
        isFloating={isFloating}
        onPress={sharePlace}
      />
      <IconButton
        icon={isSaved ? faBookmark : faBookmarkOutline}
        color={isSaved ? 'brand' : 'text'}
        label={t(isSaved ? 'detail.saved' : 'detail.save')}
        isFloating={isFloating}
        onPress={() => navigation.navigate('SaveToList', { placeId: place.id })}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  background: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
}));
