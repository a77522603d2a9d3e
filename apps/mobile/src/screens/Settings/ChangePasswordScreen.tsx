import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { PasswordField } from '../../components/PasswordField';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useRequestMail } from '../../hooks/useRequestMail';
import { useFeedback, useSession, useUserServices } from '../../hooks/useServices';
import { useSubmitError } from '../../hooks/useSubmitError';
import type { MainScreenProps } from '../../navigation/types';

export function ChangePasswordScreen({
  navigation,
}: MainScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation(['settings', 'account']);
  const { account } = useUserServices();
  const { showToast } = useFeedback();
  const email = useSession((state) => state.user?.email ?? '');
  const requestMail = useRequestMail();

  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const { errors, isSubmitting } = form.formState;
  const showSubmitError = useSubmitError(form.setError, { wrong_password: 'currentPassword' });

  function closeWithToast(message: string): void {
    showToast({ message });
    // The user may have left during the request, and goBack closes whichever screen is on top.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const submit = form.handleSubmit(async (passwords) => {
    try {
      await account.changePassword(passwords);
      closeWithToast(t('account:password.changed'));
    } catch (error) {
      showSubmitError(error);
    }
  });

  async function sendResetLink(): Promise<void> {
    try {
      await requestMail('password_reset', email);
      closeWithToast(t('password.linkSent', { email }));
    } catch (error) {
      showSubmitError(error);
    }
  }

  return (
    <ScrollScreen title={t('password.title')}>
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account:password.current')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('account:password.new')}
        isNewPassword
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <FormError message={errors.root?.message} />
      <Button
        label={t('account:choosePassword.reset.submit')}
        onPress={() => submit()}
        isLoading={isSubmitting}
      />
      <Button label={t('password.sendLink')} variant="plain" size="small" onPress={sendResetLink} />
    </ScrollScreen>
  );
}
