import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DisplayNameField } from '../../components/DisplayNameField';
import { FormError } from '../../components/FormError';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSession, useUserServices } from '../../hooks/useServices';
import { useSubmitError } from '../../hooks/useSubmitError';
import type { MainScreenProps } from '../../navigation/types';

export function DisplayNameScreen({ navigation }: MainScreenProps<'DisplayName'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { account } = useUserServices();
  const currentName = useSession((state) => state.user?.displayName ?? '');

  const form = useForm({ defaultValues: { displayName: currentName } });
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const showSubmitError = useSubmitError(form.setError, { invalid_request: 'displayName' });
  const submit = form.handleSubmit(({ displayName }) =>
    account.changeDisplayName(displayName).catch(showSubmitError),
  );

  useDiscardConfirmation(isDirty && !isSubmitSuccessful, {
    title: t('displayName.discardTitle'),
    message: t('displayName.discardMessage'),
    confirmLabel: t('displayName.discard'),
  });

  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  return (
    <ScrollScreen title={t('displayName.title')}>
      <DisplayNameField
        control={form.control}
        name="displayName"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <FormError message={errors.root?.message} />
      <Button label={t('common:actions.save')} onPress={() => submit()} isLoading={isSubmitting} />
    </ScrollScreen>
  );
}
