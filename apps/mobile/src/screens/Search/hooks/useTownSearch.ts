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
        ? NO_TOWNS
        : readResponse(api.GET('/towns', { params: { query: { q: sentQuery } }, signal })),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    staleTime: CACHE_DURATION_MS,
  });
  const retry = () => void refetch();

  if (!isOnline) {
    return { status: 'offline', towns: NO_TOWNS, retry };
  }

  if (isFetching || sentQuery !== query) {
    return { status: 'loading', towns: data ?? NO_TOWNS, retry };
  }

  return { status: isError ? 'failed' : 'loaded', towns: data ?? NO_TOWNS, retry };
}
