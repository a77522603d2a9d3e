import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import limits from '../api/limits.json';
import { FormTextField, type FormTextFieldProps } from './FormTextField';
import { IconButton } from './IconButton';

type PasswordFieldProps<Values extends FieldValues> = FormTextFieldProps<Values> & {
  /** Applies the length rules, and lets a password manager suggest a password. */
  isNewPassword?: boolean;
};

const { minLength, maxLength } = limits.PasswordChange.newPassword;

export function PasswordField<Values extends FieldValues>({
  isNewPassword = false,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('account');
  const [isRevealed, setIsRevealed] = useState(false);
  const lengthHint = t('password.minLength', { count: minLength });

  function validatePassword(password: string): string | true {
    // The server counts code points.
    const length = [...password].length;

    if (length > maxLength) {
      return t('password.maxLength', { count: maxLength });
    }
    if (isNewPassword) {
      return length >= minLength || lengthHint;
    }
    return length > 0 || t('password.required');
  }

  return (
    <FormTextField
      {...fieldProps}
      rules={{ validate: validatePassword }}
      hint={isNewPassword ? lengthHint : undefined}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isRevealed ? faEyeSlash : faEye}
          color="textSecondary"
          label={t(isRevealed ? 'password.hide' : 'password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
