import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { fetchBlockedAuthors, setAuthorBlocked, type BlockedAuthor } from '../api/reviews';
import { useErrorMessage } from './useErrorMessage';
import { useFeedback, useUserServices } from './useServices';

type Author = Pick<BlockedAuthor, 'userId' | 'authorLabel'>;

const QUERY_KEY = ['blockedAuthors'];

export function useBlockedAuthors(): UseQueryResult<BlockedAuthor[]> {
  const { api } = useUserServices();

  return useQuery({ queryKey: QUERY_KEY, queryFn: () => fetchBlockedAuthors(api) });
}

/** Returns a function that blocks or unblocks an author, and reports the outcome in a toast. */
export function useSetAuthorBlocked(): (author: Author, isBlocked: boolean) => Promise<void> {
  const { t } = useTranslation(['place', 'common']);
  const { api } = useUserServices();
  const { showToast } = useFeedback();
  const getErrorMessage = useErrorMessage();
  const queryClient = useQueryClient();

  async function changeBlock(author: Author, isBlocked: boolean): Promise<void> {
    try {
      await setAuthorBlocked(api, author.userId, isBlocked);
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
      return;
    }

    showToast({
      message: t(isBlocked ? 'moderation.blocked' : 'blockedAuthors.unblocked', {
        name: author.authorLabel,
      }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => void changeBlock(author, !isBlocked),
      },
    });
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
      queryClient.invalidateQueries({ queryKey: ['reviews'] }),
    ]);
  }

  return changeBlock;
}
