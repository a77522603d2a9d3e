import limits from '../../../apps/mobile/src/api/limits.json';
import type {
  BlockedAuthor,
  RatingSummary,
  Review,
  ReviewInput,
  ReviewPage,
} from '../../../apps/mobile/src/api/reviews';
import { countReviewCharacters, RATINGS } from '../../../apps/mobile/src/domain/reviews';
import { buildErrorResponse, type FakeApp } from '../http';
import type { FakeState } from '../state';

type StoredReview = Omit<Review, 'authorLabel'>;

interface Block {
  blockerId: string;
  authorId: string;
  blockedAt: string;
}

const PAGE_SIZE = 20;
const REVIEWS_PATH = '/places/:placeId/reviews';

function isValidInput({ rating, text = '' }: ReviewInput): boolean {
  return (
    RATINGS.some((value) => value === rating) &&
    countReviewCharacters(text) <= limits.ReviewInput.text.maxLength
  );
}

function summarizeRatings(reviews: StoredReview[]): RatingSummary {
  const ratings = reviews.map((review) => review.rating);
  const total = ratings.reduce((sum, rating) => sum + rating, 0);

  return {
    averageRating: ratings.length > 0 ? total / ratings.length : null,
    reviewCount: ratings.length,
    ratingCounts: RATINGS.map((value) => ratings.filter((rating) => rating === value).length),
  };
}

export function registerReviewRoutes(app: FakeApp, state: FakeState): void {
  // Both are newest first.
  let reviews: StoredReview[] = [];
  let blocks: Block[] = [];

  const getAuthorLabel = (userId: string) => state.accounts.get(userId)?.user.displayName ?? '';
  const addAuthorLabel = (review: StoredReview): Review => ({
    ...review,
    authorLabel: getAuthorLabel(review.userId),
  });
  const listReviews = (placeId: string) => reviews.filter((review) => review.placeId === placeId);
  const findReview = (placeId: string, userId: string) =>
    listReviews(placeId).find((review) => review.userId === userId);
  const findBlock = (blockerId: string, authorId: string) =>
    blocks.find((block) => block.blockerId === blockerId && block.authorId === authorId);

  function publishChange(placeId: string): void {
    const place = state.getPlace(placeId);
    const { averageRating, reviewCount } = summarizeRatings(listReviews(placeId));

    if (place) {
      state.savePlace({ ...place, averageRating, reviewCount });
    }
    state.publish({ type: 'reviewsChanged', placeId });
  }

  function removeReview(removedReview: StoredReview): void {
    reviews = reviews.filter((review) => review !== removedReview);
    publishChange(removedReview.placeId);
  }

  state.listeners.add((event) => {
    if (event.type === 'accountDeleted') {
      reviews.filter((review) => review.userId === event.userId).forEach(removeReview);
      blocks = blocks.filter((block) => block.authorId !== event.userId);
    }
  });

  app.get(REVIEWS_PATH, (context) => {
    const placeId = context.req.param('placeId');
    const userId = context.get('account').user.id;
    if (!state.getPlace(placeId)) {
      return buildErrorResponse(404, 'place_not_found');
    }

    // The cursor is the `createdAt` of the previous page's last review.
    const cursor = context.req.query('cursor');
    const remainingReviews = listReviews(placeId).filter(
      (review) => !findBlock(userId, review.userId) && (!cursor || review.createdAt < cursor),
    );
    const pageReviews = remainingReviews.slice(0, PAGE_SIZE);
    const ownReview = findReview(placeId, userId);

    const body: ReviewPage = {
      reviews: pageReviews.map(addAuthorLabel),
      ownReview: ownReview ? addAuthorLabel(ownReview) : null,
      summary: summarizeRatings(listReviews(placeId)),
      nextCursor:
        remainingReviews.length > PAGE_SIZE ? (pageReviews.at(-1)?.createdAt ?? null) : null,
    };
    return context.json(body);
  });

  app.post(REVIEWS_PATH, async (context) => {
    const placeId = context.req.param('placeId');
    const userId = context.get('account').user.id;
    const input = await context.req.json<ReviewInput>();
    if (!isValidInput(input)) {
      return buildErrorResponse(422, 'invalid_request');
    }
    if (!state.getPlace(placeId)) {
      return buildErrorResponse(404, 'place_not_found');
    }
    if (findReview(placeId, userId)) {
      return buildErrorResponse(409, 'review_exists');
    }

    // Paging needs distinct timestamps, also for reviews created within one millisecond.
    const latestTimestamp = reviews[0] ? Date.parse(reviews[0].createdAt) : 0;
    const createdAt = new Date(Math.max(Date.now(), latestTimestamp + 1)).toISOString();
    const review: StoredReview = {
      id: crypto.randomUUID(),
      placeId,
      userId,
      rating: input.rating,
      text: input.text?.trim() ?? '',
      isHidden: false,
      createdAt,
      updatedAt: createdAt,
    };
    reviews.unshift(review);
    publishChange(placeId);
    return context.json(addAuthorLabel(review), 201);
  });

  app.put(REVIEWS_PATH, async (context) => {
    const input = await context.req.json<ReviewInput>();
    const review = findReview(context.req.param('placeId'), context.get('account').user.id);
    if (!isValidInput(input)) {
      return buildErrorResponse(422, 'invalid_request');
    }
    if (!review) {
      return buildErrorResponse(404, 'review_not_found');
    }

    review.rating = input.rating;
    review.text = input.text?.trim() ?? '';
    review.updatedAt = new Date().toISOString();
    publishChange(review.placeId);
    return context.json(addAuthorLabel(review));
  });

  app.delete(REVIEWS_PATH, (context) => {
    const review = findReview(context.req.param('placeId'), context.get('account').user.id);
    if (!review) {
      return buildErrorResponse(404, 'review_not_found');
    }

    removeReview(review);
    return context.body(null, 204);
  });

  app.post('/reviews/:reviewId/reports', (context) => {
    const review = reviews.find(({ id }) => id === context.req.param('reviewId'));
    if (!review) {
      return buildErrorResponse(404, 'review_not_found');
    }

    return review.userId === context.get('account').user.id
      ? buildErrorResponse(400, 'cannot_report_own_review')
      : context.body(null, 204);
  });

  app.get('/blocked-authors', (context) => {
    const body: BlockedAuthor[] = blocks
      .filter((block) => block.blockerId === context.get('account').user.id)
      .map(({ authorId, blockedAt }) => ({
        userId: authorId,
        authorLabel: getAuthorLabel(authorId),
        blockedAt,
      }));

    return context.json(body);
  });

  app.put('/blocked-authors/:authorId', (context) => {
    const authorId = context.req.param('authorId');
    const blockerId = context.get('account').user.id;
    if (authorId === blockerId) {
      return buildErrorResponse(400, 'cannot_block_self');
    }
    if (!state.accounts.has(authorId)) {
      return buildErrorResponse(404, 'author_not_found');
    }

    if (!findBlock(blockerId, authorId)) {
      blocks.unshift({ blockerId, authorId, blockedAt: new Date().toISOString() });
    }
    return context.body(null, 204);
  });

  app.delete('/blocked-authors/:authorId', (context) => {
    const removedBlock = findBlock(context.get('account').user.id, context.req.param('authorId'));
    blocks = blocks.filter((block) => block !== removedBlock);

    return context.body(null, 204);
  });
}
