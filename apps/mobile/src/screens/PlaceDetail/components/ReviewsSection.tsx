import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Review } from '../../../api/reviews';
import type { Place } from '../../../api/types';
import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { RatingDistribution } from '../../../components/reviews/RatingDistribution';
import { ReviewOptionsSheet } from '../../../components/reviews/ReviewOptionsSheet';
import { ReviewRow } from '../../../components/reviews/ReviewRow';
import { ReviewsStatus } from '../../../components/reviews/ReviewsStatus';
import { WriteReviewButton } from '../../../components/reviews/WriteReviewButton';
import type { PlaceReviews } from '../../../hooks/useReviews';
import { Section } from './Section';

interface ReviewsSectionProps {
  place: Place;
  placeReviews: PlaceReviews;
}

const PREVIEW_REVIEW_COUNT = 3;

export function ReviewsSection({ place, placeReviews }: ReviewsSectionProps): ReactElement {
  const { t } = useTranslation('place');
  const navigation = useNavigation();
  const [selectedReview, setSelectedReview] = useState<Review | null>(null);
  const { summary, reviews, ownReview } = placeReviews;

  return (
    <Section title={t('reviews.title')}>
      {summary ? (
        <RatingDistribution summary={summary} />
      ) : (
        <ReviewsStatus placeReviews={placeReviews} />
      )}
      <WriteReviewButton placeId={place.id} hasOwnReview={ownReview !== null} />
      {reviews.length > 0 && (
        <View>
          {reviews.slice(0, PREVIEW_REVIEW_COUNT).map((review) => (
            <Fragment key={review.id}>
              <ReviewRow
                review={review}
                isOwn={review === ownReview}
                onOptionsPress={setSelectedReview}
              />
              <Divider />
            </Fragment>
          ))}
          {reviews.length > PREVIEW_REVIEW_COUNT && (
            <Button
              label={t('reviews.showAll')}
              variant="plain"
              onPress={() => navigation.navigate('PlaceReviews', { placeId: place.id })}
            />
          )}
        </View>
      )}
      <ReviewOptionsSheet review={selectedReview} onClose={() => setSelectedReview(null)} />
    </Section>
  );
}
