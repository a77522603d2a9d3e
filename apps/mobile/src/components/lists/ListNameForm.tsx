import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  getListNameLength,
  MAX_LIST_NAME_LENGTH,
  MAX_LISTS_PER_USER,
  normalizeListName,
  validateListName,
} from '../../domain/listRules';
import { useLists } from '../../hooks/useLists';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import type { ListNameFormState } from './useListNameForm';

interface ListNameFormProps {
  form: ListNameFormState;
  /** The list that is being renamed. Omit it for a new list. */
  listId?: string;
  submitLabel: string;
  /** Receives a valid, normalized name. */
  onSubmit: (name: string) => void;
}

/** The name field and its button. It must be inside a sheet. */
export function ListNameForm({
  form,
  listId,
  submitLabel,
  onSubmit,
}: ListNameFormProps): ReactElement {
  const { t } = useTranslation('lists');
  const otherLists = useLists((state) => state.lists).filter((list) => list.id !== listId);

  const { animatedIndex } = useBottomSheet();
  const focusField = () => form.setFocus('name');

  // Focusing earlier would move the sheet for the keyboard while it is still sliding in.
  useAnimatedReaction(
    () => animatedIndex.get() >= 0,
    (isOpen, wasOpen) => {
      if (isOpen && !wasOpen) {
        scheduleOnRN(focusField);
      }
    },
  );

  function validateName(name: string): string | undefined {
    if (listId === undefined && otherLists.length >= MAX_LISTS_PER_USER) {
      return t('limits.lists', { max: MAX_LISTS_PER_USER });
    }

    const error = validateListName(name, otherLists);
    const lengths = { max: MAX_LIST_NAME_LENGTH, length: getListNameLength(name) };
    return error ? t(`name.${error}`, lengths) : undefined;
  }

  const submitForm = form.handleSubmit(({ name }) => {
    form.reset(undefined, { keepDirtyValues: false });
    onSubmit(normalizeListName(name));
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        rules={{ validate: validateName }}
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        autoCapitalize="sentences"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={submitLabel} onPress={() => void submitForm()} />
    </>
  );
}
