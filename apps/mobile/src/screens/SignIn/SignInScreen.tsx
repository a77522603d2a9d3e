import { faEnvelope } from '@fortawesome/free-regular-svg-icons/faEnvelope';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { readResponse } from '../../api/client';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { PasswordField } from '../../components/PasswordField';
import { TextLink } from '../../components/TextLink';
import { useRequestMail } from '../../hooks/useRequestMail';
import { useServices, useSession } from '../../hooks/useServices';
import { useSubmitError } from '../../hooks/useSubmitError';
import type { SignInScreenProps, SignInStackParamList } from '../../navigation/types';
import { spacing } from '../../theme';
import { EmailField } from './EmailField';

export function SignInScreen({ navigation }: SignInScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('account');
  const { publicApi, sessionStore } = useServices();
  const expiredUser = useSession((state) => state.user);
  const requestMail = useRequestMail();
  const [isSendingLink, setIsSendingLink] = useState(false);

  const form = useForm({ defaultValues: { email: expiredUser?.email ?? '', password: '' } });
  const { errors, isSubmitting } = form.formState;
  const showSubmitError = useSubmitError(form.setError, {
    unknown_email: 'email',
    invalid_request: 'email',
    wrong_password: 'password',
  });

  const signIn = form.handleSubmit(async ({ email, password }) => {
    try {
      const body = { email: email.trim(), password };
      const session = await readResponse(publicApi.POST('/auth/login', { body }));
      await sessionStore.getState().startSession(session);
    } catch (error) {
      showSubmitError(error);
    }
  });

  async function sendLink(): Promise<void> {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }

    const email = form.getValues('email').trim();
    setIsSendingLink(true);
    try {
      await requestMail('sign_in', email);
      navigation.navigate('CheckMail', { purpose: 'sign_in', email });
    } catch (error) {
      showSubmitError(error);
    } finally {
      setIsSendingLink(false);
    }
  }

  function openMailForm(purpose: SignInStackParamList['RequestMail']['purpose']): void {
    navigation.navigate('RequestMail', { purpose, email: form.getValues('email') });
  }

  return (
    <IllustratedScreen title="Smultron" subtitle={t('tagline')} isBrandTitle>
      {expiredUser && <Banner tone="info" icon={faClockRotateLeft} message={t('signIn.expired')} />}
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password.label')}
        returnKeyType="go"
        onSubmitEditing={() => signIn()}
        labelAccessory={
          <TextLink
            label={t('signIn.forgotPassword')}
            variant="captionStrong"
            onPress={() => openMailForm('password_reset')}
            style={styles.forgotPassword}
          />
        }
      />
      <FormError message={errors.root?.message} />
      <View style={styles.buttons}>
        <Button label={t('signIn.submit')} onPress={() => signIn()} isLoading={isSubmitting} />
        <Button
          label={t('signIn.sendLink')}
          variant="secondary"
          icon={faEnvelope}
          onPress={sendLink}
          isLoading={isSendingLink}
        />
        <View style={styles.signUp}>
          <AppText variant="callout" color="textSecondary">
            {t('signIn.newHere')}
          </AppText>
          <TextLink
            label={t('requestMail.sign_up.title')}
            onPress={() => openMailForm('sign_up')}
          />
        </View>
      </View>
    </IllustratedScreen>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the label's line.
  forgotPassword: { marginVertical: -13 },
  buttons: { gap: 10, marginTop: 6 },
  signUp: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
