import { readResponse, type ApiClient } from './client';
import { hasErrorCode } from './errors';
import type { Schemas } from './types';

export type Review = Schemas['Review'];
export type ReviewInput = Schemas['ReviewInput'];
export type ReviewFields = Required<ReviewInput>;
export type ReviewPage = Schemas['ReviewPage'];
export type RatingSummary = Schemas['RatingSummary'];
export type ReportReason = Schemas['ReportInput']['reason'];
export type BlockedAuthor = Schemas['BlockedAuthor'];

const REVIEWS_PATH = '/places/{placeId}/reviews';

export function fetchReviewPage(
  api: ApiClient,
  placeId: string,
  cursor?: string,
): Promise<ReviewPage> {
  return readResponse(api.GET(REVIEWS_PATH, { params: { path: { placeId }, query: { cursor } } }));
}

/**
 * Creates or replaces the user's review. `isExisting` can be outdated after a lost response or a
 * change on another device, so a mismatch is retried with the other method.
 */
export async function saveReview(
  api: ApiClient,
  placeId: string,
  body: ReviewInput,
  isExisting: boolean,
): Promise<Review> {
  const request = { params: { path: { placeId } }, body };
  const createReview = () => readResponse(api.POST(REVIEWS_PATH, request));
  const updateReview = () => readResponse(api.PUT(REVIEWS_PATH, request));

  try {
    return await (isExisting ? updateReview() : createReview());
  } catch (error) {
    if (hasErrorCode(error, 'review_exists')) {
      return updateReview();
    }
    if (hasErrorCode(error, 'review_not_found')) {
      return createReview();
    }
    throw error;
  }
}

/** Also resolves if the review is already deleted. */
export async function deleteReview(api: ApiClient, placeId: string): Promise<void> {
  try {
    await readResponse(api.DELETE(REVIEWS_PATH, { params: { path: { placeId } } }));
  } catch (error) {
    if (!hasErrorCode(error, 'review_not_found')) {
      throw error;
    }
  }
}

export async function reportReview(
  api: ApiClient,
  reviewId: string,
  reason: ReportReason,
): Promise<void> {
  await readResponse(
    api.POST('/reviews/{reviewId}/reports', { params: { path: { reviewId } }, body: { reason } }),
  );
}

export function fetchBlockedAuthors(api: ApiClient): Promise<BlockedAuthor[]> {
  return readResponse(api.GET('/blocked-authors'));
}

export async function setAuthorBlocked(
  api: ApiClient,
  authorId: string,
  isBlocked: boolean,
): Promise<void> {
  const request = { params: { path: { authorId } } };

  await readResponse(
    isBlocked
      ? api.PUT('/blocked-authors/{authorId}', request)
      : api.DELETE('/blocked-authors/{authorId}', request),
  );
}
