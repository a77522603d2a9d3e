import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BlockedAuthor } from '../../api/reviews';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { AuthorAvatar } from '../../components/reviews/AuthorAvatar';
import { useSetAuthorBlocked } from '../../hooks/useBlockedAuthors';
import { spacing } from '../../theme';

export function BlockedAuthorRow({ author }: { author: BlockedAuthor }): ReactElement {
  const { t } = useTranslation('place');
  const setAuthorBlocked = useSetAuthorBlocked();
  const [isUnblocking, setIsUnblocking] = useState(false);

  async function unblockAuthor(): Promise<void> {
    setIsUnblocking(true);
    await setAuthorBlocked(author, false);
    setIsUnblocking(false);
  }

  return (
    <View style={styles.row}>
      <AuthorAvatar name={author.authorLabel} />
      <AppText style={styles.name}>{author.authorLabel}</AppText>
      <Button
        label={t('blockedAuthors.unblock')}
        accessibilityLabel={t('blockedAuthors.unblockLabel', { name: author.authorLabel })}
        variant="secondary"
        size="small"
        isLoading={isUnblocking}
        onPress={unblockAuthor}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  name: { flex: 1 },
  button: { maxWidth: '50%' },
});
