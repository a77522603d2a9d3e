import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '../../components/FormTextField';

// Catches typing errors only. The server decides what an address is.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@.]+\s*$/;

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<FormTextFieldProps<Values>, 'label'>,
): ReactElement {
  const { t } = useTranslation('account');

  return (
    <FormTextField
      {...fieldProps}
      label={t('email.label')}
      placeholder={t('email.placeholder')}
      rules={{
        required: t('email.required'),
        pattern: { value: EMAIL_PATTERN, message: t('email.invalid') },
      }}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
    />
  );
}
