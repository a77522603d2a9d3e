import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../hooks/useServices';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Shows the question of `feedback.confirm`. */
export function ConfirmationHost(): ReactElement {
  const { t } = useTranslation();
  const { confirmation, answerConfirmation } = useStore(useServices().feedbackStore);

  return (
    <Sheet
      isVisible={confirmation !== null}
      title={confirmation?.title ?? ''}
      onClose={() => answerConfirmation(false)}
    >
      {confirmation && (
        <>
          <AppText color="textSecondary">{confirmation.message}</AppText>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'destructive' : 'primary'}
            onPress={() => answerConfirmation(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={() => answerConfirmation(false)}
          />
        </>
      )}
    </Sheet>
  );
}
