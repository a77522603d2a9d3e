import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Review } from '../../api/reviews';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Divider';
import { RatingDistribution } from '../../components/reviews/RatingDistribution';
import { ReviewOptionsSheet } from '../../components/reviews/ReviewOptionsSheet';
import { ReviewRow } from '../../components/reviews/ReviewRow';
import { ReviewsStatus } from '../../components/reviews/ReviewsStatus';
import { WriteReviewButton } from '../../components/reviews/WriteReviewButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useReviews } from '../../hooks/useReviews';
import { usePlace } from '../../hooks/useServices';
import type { MainScreenProps } from '../../navigation/types';
import { createThemedStyles, spacing } from '../../theme';

export function PlaceReviewsScreen({ route }: MainScreenProps<'PlaceReviews'>): ReactElement {
  const { placeId } = route.params;
  const { t } = useTranslation('place');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const place = usePlace(placeId);
  const placeReviews = useReviews(placeId);
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { summary, reviews, ownReview, hasNextPage, error } = placeReviews;

  async function refreshReviews(): Promise<void> {
    setIsRefreshing(true);
    await placeReviews.refresh();
    setIsRefreshing(false);
  }

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t('reviews.title')} />
      <FlashList
        data={reviews}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => (
          <ReviewRow review={item} isOwn={item === ownReview} onOptionsPress={setSelectedReview} />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <View style={styles.header}>
            <AppText variant="title">{place?.name}</AppText>
            {summary && <RatingDistribution summary={summary} />}
            <WriteReviewButton placeId={placeId} hasOwnReview={ownReview !== null} />
          </View>
        }
        ListFooterComponent={
          !summary || hasNextPage || error ? <ReviewsStatus placeReviews={placeReviews} /> : null
        }
        onEndReached={hasNextPage ? placeReviews.loadNextPage : undefined}
        onEndReachedThreshold={1}
        refreshing={isRefreshing}
        onRefresh={refreshReviews}
        // A new own review is inserted at the top, where it must be visible.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal: spacing.lg,
          paddingBottom: insets.bottom + spacing.lg,
        }}
      />
      <ReviewOptionsSheet review={selectedReview} onClose={() => setSelectedReview(null)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingVertical: spacing.sm },
}));
