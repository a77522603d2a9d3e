import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { useRequestMail } from '../../hooks/useRequestMail';
import { useSubmitError } from '../../hooks/useSubmitError';
import type { SignInScreenProps } from '../../navigation/types';
import { EmailField } from './EmailField';

/** Create account and Forgot password: both take an address and send a link to it. */
export function RequestMailScreen({
  navigation,
  route,
}: SignInScreenProps<'RequestMail'>): ReactElement {
  const { t } = useTranslation('account');
  const { purpose } = route.params;
  const requestMail = useRequestMail();

  const form = useForm({ defaultValues: { email: route.params.email } });
  const { errors, isSubmitting } = form.formState;
  const showSubmitError = useSubmitError(form.setError, {
    unknown_email: 'email',
    invalid_request: 'email',
  });

  const submit = form.handleSubmit(async (values) => {
    const email = values.email.trim();
    try {
      await requestMail(purpose, email);
      navigation.navigate('CheckMail', { purpose, email });
    } catch (error) {
      showSubmitError(error);
    }
  });

  return (
    <IllustratedScreen
      title={t(`requestMail.${purpose}.title`)}
      subtitle={t(`requestMail.${purpose}.subtitle`)}
      hasBackButton
    >
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <FormError message={errors.root?.message} />
      <Button
        label={t(`requestMail.${purpose}.submit`)}
        onPress={() => submit()}
        isLoading={isSubmitting}
      />
      {purpose === 'sign_up' && (
        <Button
          label={t('requestMail.readPolicy')}
          variant="plain"
          size="small"
          onPress={() => navigation.navigate('WebPage', { page: 'privacy' })}
        />
      )}
    </IllustratedScreen>
  );
}
