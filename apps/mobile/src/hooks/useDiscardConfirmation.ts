import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { Confirmation } from '../stores/feedbackStore';
import { useFeedback } from './useServices';

/** While `hasUnsavedChanges`, the user can leave the screen only after confirming. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  texts: Omit<Confirmation, 'isDestructive'>,
): void {
  const navigation = useNavigation();
  const { confirm } = useFeedback();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    Keyboard.dismiss();
    if (await confirm({ ...texts, isDestructive: true })) {
      navigation.dispatch(data.action);
    }
  });
}
