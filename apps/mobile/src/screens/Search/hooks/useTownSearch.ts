import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { readResponse } from '../../../api/client';
import type { Town } from '../../../api/types';
import { useIsOnline, useUserServices } from '../../../hooks/useServices';

const DEBOUNCE_MS = 150;
const CACHE_DURATION_MS = 5 * 60_000;
const NO_TOWNS: Town[] = [];

export interface TownSearch {
  status: 'loading' | 'loaded' | 'failed' | 'offline';
  /** While loading, these are the towns of the previous query. */
  towns: Town[];
  /** False once the latest answer has no town to show. It stays false during the next request. */
  mayHaveTowns: boolean;
  retry: () => void;
}

/** Searches the server's towns. Replies are cached by query, so a late one replaces nothing. */
export function useTownSearch(query: string): TownSearch {
  const { api } = useUserServices();
  const isOnline = useIsOnline();
  const [sentQuery, setSentQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setSentQuery(query), query === '' ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['towns', sentQuery],
    queryFn: ({ signal }) =>
      sentQuery === ''
        ? null
        : readResponse(api.GET('/towns', { params: { query: { q: sentQuery } }, signal })),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    staleTime: CACHE_DURATION_MS,
  });

  function getStatus(): TownSearch['status'] {
    if (!isOnline) {
      return 'offline';
    }
    if (isFetching || sentQuery !== query) {
      return 'loading';
    }
    return isError ? 'failed' : 'loaded';
  }

  return {
    status: getStatus(),
    towns: isOnline && data ? data : NO_TOWNS,
    mayHaveTowns: isOnline && !isError && data?.length !== 0,
    retry: () => void refetch(),
  };
}
