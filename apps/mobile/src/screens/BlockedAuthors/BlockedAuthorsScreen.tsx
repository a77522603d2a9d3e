import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { NO_CONNECTION_ICON } from '../../components/noConnectionIcon';
import { AVATAR_SIZE } from '../../components/reviews/AuthorAvatar';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Skeleton } from '../../components/Skeleton';
import { useBlockedAuthors } from '../../hooks/useBlockedAuthors';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { radii, spacing } from '../../theme';
import { BlockedAuthorRow } from './BlockedAuthorRow';

const SKELETON_NAME_WIDTHS = ['45%', '32%'] as const;

export function BlockedAuthorsScreen(): ReactElement {
  const { t } = useTranslation('place');

  return (
    <ScrollScreen title={t('blockedAuthors.title')} isGrouped>
      <BlockedAuthorsContent />
    </ScrollScreen>
  );
}

function BlockedAuthorsContent(): ReactElement {
  const { t } = useTranslation(['place', 'common']);
  const getErrorMessage = useErrorMessage();
  const { data: authors, error, refetch } = useBlockedAuthors();

  if (!authors && error) {
    return (
      <EmptyState
        icon={NO_CONNECTION_ICON}
        title={t('blockedAuthors.loadFailedTitle')}
        message={getErrorMessage(error)}
        style={styles.notice}
      >
        <Button label={t('common:actions.retry')} size="small" onPress={() => void refetch()} />
      </EmptyState>
    );
  }

  if (!authors) {
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')}>
        <ListGroup>
          {SKELETON_NAME_WIDTHS.map((width) => (
            <View key={width} style={styles.skeletonRow}>
              <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radii.pill} />
              <Skeleton width={width} height={16} />
            </View>
          ))}
        </ListGroup>
      </View>
    );
  }

  if (authors.length === 0) {
    return (
      <EmptyState
        icon={faUserCheck}
        title={t('blockedAuthors.emptyTitle')}
        message={t('blockedAuthors.emptyMessage')}
        style={styles.notice}
      />
    );
  }

  return (
    <ListGroup footer={t('blockedAuthors.note')}>
      {authors.map((author) => (
        <BlockedAuthorRow key={author.userId} author={author} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 0.8 },
  skeletonRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
});
