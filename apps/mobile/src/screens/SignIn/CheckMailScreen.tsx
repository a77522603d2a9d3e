import { faEnvelopeOpenText } from '@fortawesome/free-solid-svg-icons/faEnvelopeOpenText';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { Icon } from '../../components/Icon';
import { IllustratedScreen } from '../../components/IllustratedScreen';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRequestMail } from '../../hooks/useRequestMail';
import { useFeedback } from '../../hooks/useServices';
import type { SignInScreenProps } from '../../navigation/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { useCountdown } from './useCountdown';

const RESEND_DELAY_SECONDS = 45;

export function CheckMailScreen({
  navigation,
  route,
}: SignInScreenProps<'CheckMail'>): ReactElement {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { purpose, email } = route.params;
  const { showToast } = useFeedback();
  const requestMail = useRequestMail();
  const getErrorMessage = useErrorMessage();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function resendMail(): Promise<void> {
    setIsSending(true);
    setErrorMessage(undefined);
    try {
      await requestMail(purpose, email);
      restart();
      showToast({ message: t('checkMail.resent') });
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  return (
    <IllustratedScreen
      title={t('checkMail.title')}
      subtitle={t(`checkMail.${purpose}`)}
      hasBackButton
    >
      <View style={styles.address}>
        <Icon icon={faEnvelopeOpenText} size={20} color="primary" />
        <AppText variant="bodyStrong" style={styles.email}>
          {email}
        </AppText>
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('checkMail.spamHint')}
      </AppText>
      <FormError message={errorMessage} />
      <Button
        label={
          remainingSeconds > 0
            ? t('checkMail.resendIn', { seconds: remainingSeconds })
            : t('checkMail.resend')
        }
        variant="secondary"
        onPress={resendMail}
        isDisabled={remainingSeconds > 0}
        isLoading={isSending}
      />
      <Button
        label={t('checkMail.changeEmail')}
        variant="plain"
        size="small"
        onPress={() => navigation.goBack()}
      />
    </IllustratedScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  address: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.primarySoft,
  },
  email: { flexShrink: 1 },
}));
