import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { User } from '../../api/types';
import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { FormError } from '../../components/FormError';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { PasswordField } from '../../components/PasswordField';
import { useFeedback, useSession, useUserServices } from '../../hooks/useServices';
import { useSubmitError } from '../../hooks/useSubmitError';

/** Follows a confirmation link (with a display name) or a password reset link (without). */
export function ChoosePasswordScreen({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const { account } = useUserServices();
  const { showToast } = useFeedback();
  const finishPasswordReset = useSession((state) => state.finishPasswordReset);
  const mode = user.needsProfileSetup ? 'setup' : 'reset';

  const form = useForm({ defaultValues: { displayName: user.displayName, newPassword: '' } });
  const { errors, isSubmitting } = form.formState;
  const showSubmitError = useSubmitError(form.setError);

  const submit = form.handleSubmit(async ({ displayName, newPassword }) => {
    try {
      if (mode === 'setup') {
        await account.completeProfile({ displayName, newPassword });
      } else {
        await account.changePassword({ newPassword });
        showToast({ message: t('password.changed') });
      }
    } catch (error) {
      showSubmitError(error);
    }
  });

  return (
    <IllustratedScreen
      title={t(`choosePassword.${mode}.title`)}
      subtitle={t(`choosePassword.${mode}.subtitle`, { email: user.email })}
    >
      {mode === 'setup' && (
        <DisplayNameField
          control={form.control}
          name="displayName"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t(mode === 'setup' ? 'password.label' : 'password.new')}
        isNewPassword
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <FormError message={errors.root?.message} />
      <Button
        label={t(`choosePassword.${mode}.submit`)}
        onPress={() => submit()}
        isLoading={isSubmitting}
      />
      <Button
        label={t(`choosePassword.${mode}.cancel`)}
        variant="plain"
        size="small"
        onPress={mode === 'setup' ? account.signOut : finishPasswordReset}
      />
    </IllustratedScreen>
  );
}
