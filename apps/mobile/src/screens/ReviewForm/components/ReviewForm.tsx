import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Review } from '../../../api/reviews';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { NO_CONNECTION_ICON } from '../../../components/noConnectionIcon';
import { Touchable } from '../../../components/Touchable';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useIsOnline, useSession } from '../../../hooks/useServices';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme';
import { useReviewForm } from '../hooks/useReviewForm';
import { RatingField } from './RatingField';
import { ReviewTextField } from './ReviewTextField';

interface ReviewFormProps {
  placeId: string;
  ownReview: Review | null;
}

export function ReviewForm({ placeId, ownReview }: ReviewFormProps): ReactElement {
  const { t } = useTranslation('place');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const displayName = useSession((state) => state.user?.displayName);
  const { control, status, requestError, submitReview, confirmDeletion } = useReviewForm(
    placeId,
    ownReview,
  );

  return (
    <>
      <RatingField control={control} />
      <ReviewTextField control={control} />
      {!isOnline && <Banner icon={NO_CONNECTION_ICON} message={t('reviews.offlineReason')} />}
      {isOnline && requestError !== null && (
        <Banner icon={faCircleExclamation} tone="error" message={getErrorMessage(requestError)} />
      )}
      <Button
        label={t(ownReview ? 'form.saveChanges' : 'form.post')}
        isLoading={status === 'saving' || status === 'finished'}
        isDisabled={!isOnline || status === 'deleting'}
        onPress={submitReview}
      />
      <View>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('form.consent', { name: displayName })}
        </AppText>
        <Touchable
          role="link"
          onPress={() => navigation.navigate('WebPage', { page: 'review-rules' })}
          style={styles.rules}
        >
          <AppText variant="captionStrong" color="primary" isCentered>
            {t('form.rules')}
          </AppText>
        </Touchable>
      </View>
      {ownReview && (
        <Button
          label={t('form.delete')}
          variant="plainDestructive"
          isLoading={status === 'deleting'}
          isDisabled={!isOnline || status === 'saving'}
          onPress={confirmDeletion}
          style={styles.deleteButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rules: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginTop: -spacing.xs },
  deleteButton: { marginTop: 'auto' },
});
