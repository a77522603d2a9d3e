import { faStar as faStarOutline } from '@fortawesome/free-regular-svg-icons/faStar';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReviewFields } from '../../../api/reviews';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RATINGS } from '../../../domain/reviews';
import { usePlatform } from '../../../hooks/useServices';
import { createThemedStyles, radii, spacing } from '../../../theme';

export function RatingField({ control }: { control: Control<ReviewFields> }): ReactElement {
  const { t } = useTranslation('place');
  const styles = useStyles();
  const { haptics } = usePlatform();
  const { field, fieldState } = useController({
    control,
    name: 'rating',
    rules: { min: { value: RATINGS[0], message: t('form.ratingRequired') } },
  });
  const selectedRating = RATINGS.find((rating) => rating === field.value);

  function selectRating(rating: number): void {
    haptics.trigger('selection');
    field.onChange(rating);
  }

  return (
    <View style={styles.card}>
      <AppText variant="name" isCentered>
        {t('form.ratingLabel')}
      </AppText>
      <View role="radiogroup" aria-label={t('form.ratingLabel')} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('reviews.stars', { count: rating })}
            aria-checked={rating === selectedRating}
            onPress={() => selectRating(rating)}
            style={styles.star}
          >
            {rating <= field.value ? (
              <Icon icon={faStar} size={36} color="star" />
            ) : (
              <Icon icon={faStarOutline} size={36} color="textSecondary" />
            )}
          </Touchable>
        ))}
      </View>
      {fieldState.error ? (
        <AppText variant="callout" color="error" role="alert" aria-live="polite" isCentered>
          {fieldState.error.message}
        </AppText>
      ) : (
        <AppText variant="callout" color="textSecondary" aria-live="polite" isCentered>
          {selectedRating ? t(`form.ratingNames.${selectedRating}`) : t('form.ratingPrompt')}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  stars: { flexDirection: 'row' },
  star: { width: 50, height: 50, alignItems: 'center', justifyContent: 'center' },
}));
