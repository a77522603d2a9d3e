import { faBookmark } from '@fortawesome/free-solid-svg-icons/faBookmark';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormError } from '../../components/FormError';
import { FormTextField } from '../../components/FormTextField';
import { Icon } from '../../components/Icon';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useSession, useUserServices } from '../../hooks/useServices';
import { useSubmitError } from '../../hooks/useSubmitError';
import { createThemedStyles, radii, spacing } from '../../theme';

const DELETED_DATA = [
  { key: 'account', icon: faUser },
  { key: 'lists', icon: faBookmark },
  { key: 'reviews', icon: faStar },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const styles = useStyles();
  const { account } = useUserServices();
  const email = useSession((state) => state.user?.email);

  const form = useForm({ defaultValues: { confirmation: '' } });
  const { errors, isSubmitting } = form.formState;
  const showSubmitError = useSubmitError(form.setError);
  const confirmation = useWatch({ control: form.control, name: 'confirmation' });
  const word = t('deleteAccount.confirmationWord');

  const submit = form.handleSubmit(() => account.deleteAccount().catch(showSubmitError));

  return (
    <ScrollScreen title={t('deleteAccount.title')}>
      <View style={styles.warning}>
        <AppText variant="heading">{t('deleteAccount.warning')}</AppText>
        {DELETED_DATA.map(({ key, icon }) => (
          <View key={key} style={styles.item}>
            <Icon icon={icon} color="error" />
            <AppText variant="callout" style={styles.itemText}>
              {t(`deleteAccount.items.${key}`, { email })}
            </AppText>
          </View>
        ))}
      </View>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('deleteAccount.confirmationLabel', { word })}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormError message={errors.root?.message} />
      <Button
        label={t('deleteAccount.submit')}
        variant="destructive"
        onPress={() => submit()}
        isDisabled={confirmation.trim().toUpperCase() !== word}
        isLoading={isSubmitting}
      />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warning: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.errorSoft,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  itemText: { flex: 1 },
}));
