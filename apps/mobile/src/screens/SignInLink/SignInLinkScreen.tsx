import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, BackHandler, StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MessageScreen } from '../../components/MessageScreen';
import { NO_CONNECTION_ICON } from '../../components/noConnectionIcon';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices, useSession } from '../../hooks/useServices';
import type { SignInLink } from '../../stores/linkStore';
import { spacing, useTheme } from '../../theme';

/** Covers the app while a sign-in link is redeemed, has failed, or needs a decision. */
export function SignInLinkScreen({ link }: { link: SignInLink }): ReactElement {
  const { dismissSignInLink } = useServices().linkStore.getState();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissSignInLink();
      return true;
    });
    return () => subscription.remove();
  }, [dismissSignInLink]);

  return (
    <MessageScreen>
      {link.status === 'verifying' && <VerificationProgress />}
      {link.status === 'failed' && <VerificationFailure {...link} />}
      {link.status === 'otherAccount' && <AccountSwitchQuestion {...link} />}
    </MessageScreen>
  );
}

function VerificationProgress(): ReactElement {
  const { t } = useTranslation('account');
  const { colors } = useTheme();

  return (
    <View style={styles.progress}>
      <BrandMark />
      <AppText variant="heading" isCentered>
        {t('link.verifying')}
      </AppText>
      <ActivityIndicator aria-hidden color={colors.primary} />
    </View>
  );
}

function VerificationFailure({
  code,
  error,
}: Extract<SignInLink, { status: 'failed' }>): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { redeemCode, dismissSignInLink } = useServices().linkStore.getState();
  const isSignedIn = useSession((state) => state.status === 'signedIn');
  const getErrorMessage = useErrorMessage();

  if (hasErrorCode(error, 'invalid_link')) {
    return (
      <EmptyState
        icon={faLinkSlash}
        title={t('link.invalidTitle')}
        message={t('link.invalidMessage')}
      >
        <Button
          size="small"
          label={isSignedIn ? t('common:actions.close') : t('link.backToSignIn')}
          onPress={dismissSignInLink}
        />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={NO_CONNECTION_ICON}
      title={t('link.failedTitle')}
      message={getErrorMessage(error)}
    >
      <Button size="small" label={t('common:actions.retry')} onPress={() => redeemCode(code)} />
      <Button
        size="small"
        label={t('common:actions.cancel')}
        variant="plain"
        onPress={dismissSignInLink}
      />
    </EmptyState>
  );
}

function AccountSwitchQuestion({
  session,
}: Extract<SignInLink, { status: 'otherAccount' }>): ReactElement {
  const { t } = useTranslation('account');
  const { switchAccount, dismissSignInLink } = useServices().linkStore.getState();
  const currentEmail = useSession((state) => state.user?.email);

  return (
    <EmptyState
      icon={faUserGroup}
      title={t('link.switchTitle')}
      message={t('link.switchMessage', { currentEmail, linkEmail: session.user.email })}
    >
      <Button size="small" label={t('link.switch')} onPress={() => switchAccount(session)} />
      <Button size="small" label={t('link.stay')} variant="secondary" onPress={dismissSignInLink} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xl, padding: spacing.xl },
});
