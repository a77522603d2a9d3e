import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../EmptyState';
import { ScrollScreen } from '../ScrollScreen';

/** Replaces a list's screen when another device deletes the list. */
export function DeletedListScreen(): ReactElement {
  const { t } = useTranslation('lists');

  return (
    <ScrollScreen>
      <EmptyState
        icon={faTrashCan}
        title={t('detail.deletedTitle')}
        message={t('detail.deletedMessage')}
        style={styles.content}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0.8 },
});
