import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import limits from '../../../api/limits.json';
import type { ReviewFields } from '../../../api/reviews';
import { AppText } from '../../../components/AppText';
import { FormTextField } from '../../../components/FormTextField';
import { countReviewCharacters } from '../../../domain/reviews';
import { useFormatter } from '../../../hooks/useFormatter';

const MAX_REVIEW_LENGTH = limits.ReviewInput.text.maxLength;

/** It sets no `maxLength`, which counts UTF-16 code units and would cut off pasted text. */
export function ReviewTextField({ control }: { control: Control<ReviewFields> }): ReactElement {
  const { t } = useTranslation('place');
  const { formatInteger } = useFormatter();
  const characterCount = countReviewCharacters(useWatch({ control, name: 'text' }));
  const limit = formatInteger(MAX_REVIEW_LENGTH);

  return (
    <FormTextField
      control={control}
      name="text"
      rules={{
        validate: (_, { text }) =>
          countReviewCharacters(text) <= MAX_REVIEW_LENGTH || t('form.textTooLong', { limit }),
      }}
      label={t('form.textLabel')}
      placeholder={t('form.textPlaceholder')}
      multiline
      labelAccessory={
        <AppText
          variant="caption"
          color={characterCount > MAX_REVIEW_LENGTH ? 'error' : 'textSecondary'}
        >
          {`${formatInteger(characterCount)} / ${limit}`}
        </AppText>
      }
    />
  );
}
