import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReviewsStatus } from '../../components/reviews/ReviewsStatus';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useReviews } from '../../hooks/useReviews';
import { usePlace } from '../../hooks/useServices';
import type { MainScreenProps } from '../../navigation/types';
import { ReviewedPlace } from './components/ReviewedPlace';
import { ReviewForm } from './components/ReviewForm';

export function ReviewFormScreen({ route }: MainScreenProps<'ReviewForm'>): ReactElement {
  const { placeId } = route.params;
  const { t } = useTranslation('place');
  const place = usePlace(placeId);
  const placeReviews = useReviews(placeId);
  const { summary, ownReview } = placeReviews;

  return (
    <ScrollScreen title={t(ownReview ? 'reviews.edit' : 'reviews.write')}>
      {place && <ReviewedPlace place={place} />}
      {/* Only the first page tells whether the form edits an existing review. */}
      {summary ? (
        <ReviewForm placeId={placeId} ownReview={ownReview} />
      ) : (
        <ReviewsStatus placeReviews={placeReviews} />
      )}
    </ScrollScreen>
  );
}
