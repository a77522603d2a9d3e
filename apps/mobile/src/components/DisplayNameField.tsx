import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import limits from '../api/limits.json';
import { FormTextField, type FormTextFieldProps } from './FormTextField';

const { maxLength } = limits.AccountUpdate.displayName;

export function DisplayNameField<Values extends FieldValues>(
  fieldProps: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation('account');

  function validateDisplayName(displayName: string): string | true {
    if (displayName.trim() === '') {
      return t('displayName.required');
    }
    // The server counts code points.
    return [...displayName].length <= maxLength || t('displayName.maxLength', { count: maxLength });
  }

  return (
    <FormTextField
      {...fieldProps}
      label={t('displayName.label')}
      hint={t('displayName.hint')}
      rules={{ validate: validateDisplayName }}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
    />
  );
}
