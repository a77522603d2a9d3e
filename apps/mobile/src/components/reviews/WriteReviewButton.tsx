import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface WriteReviewButtonProps {
  placeId: string;
  hasOwnReview: boolean;
}

export function WriteReviewButton({ placeId, hasOwnReview }: WriteReviewButtonProps): ReactElement {
  const { t } = useTranslation('place');
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <View style={styles.container}>
      <Button
        label={t(hasOwnReview ? 'reviews.edit' : 'reviews.write')}
        icon={faPen}
        variant="secondary"
        isDisabled={!isOnline}
        onPress={() => navigation.navigate('ReviewForm', { placeId })}
      />
      {!isOnline && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('reviews.offlineReason')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
