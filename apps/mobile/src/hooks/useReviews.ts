import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchReviewPage, type RatingSummary, type Review, type ReviewPage } from '../api/reviews';
import { useCatalogue, useSession, useUserServices } from './useServices';

export interface PlaceReviews {
  /** Undefined until the first page has loaded. */
  summary: RatingSummary | undefined;
  ownReview: Review | null;
  /** The user's own review, then the others, newest first. */
  reviews: Review[];
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
  /** Repeats the request that failed. */
  retry(): void;
  refresh(): Promise<unknown>;
}

export function useReviews(placeId: string): PlaceReviews {
  const { api } = useUserServices();
  const query = useInfiniteQuery({
    queryKey: ['reviews', placeId],
    queryFn: ({ pageParam }) => fetchReviewPage(api, placeId, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = query.data?.pages;
  const ownReview = pages?.[0]?.ownReview ?? null;
  const userId = useSession((state) => state.user?.id);

  const reviews = useMemo(() => {
    const otherReviews = (pages ?? [])
      .flatMap((page) => page.reviews)
      .filter((review) => review.userId !== userId);

    return ownReview ? [ownReview, ...otherReviews] : otherReviews;
  }, [pages, ownReview, userId]);

  return {
    summary: pages?.[0]?.summary,
    ownReview,
    reviews,
    error: query.error,
    isFetching: query.isFetching,
    hasNextPage: query.hasNextPage,
    loadNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
    refresh: query.refetch,
  };
}

/** Returns a function that shows a confirmed write at once and then fetches the new rating. */
export function useSetOwnReview(placeId: string): (ownReview: Review | null) => void {
  const queryClient = useQueryClient();
  const syncCatalogue = useCatalogue((state) => state.sync);

  return (ownReview) => {
    const queryKey = ['reviews', placeId];

    queryClient.setQueryData<InfiniteData<ReviewPage>>(
      queryKey,
      (data) => data && { ...data, pages: data.pages.map((page) => ({ ...page, ownReview })) },
    );
    void queryClient.invalidateQueries({ queryKey });
    void syncCatalogue();
  };
}
