/** @jest-environment node */
import { readResponse, type ApiClient } from '../../apps/mobile/src/api/client';
import {
  deleteReview,
  fetchBlockedAuthors,
  fetchReviewPage,
  reportReview,
  saveReview,
  setAuthorBlocked,
} from '../../apps/mobile/src/api/reviews';
import { CONTRACT_TARGETS, PLACE_IDS, signUp } from './contractTargets';

const [placeId] = PLACE_IDS;
const params = { path: { placeId } };

describe.each(CONTRACT_TARGETS)('reviews on the $name', (target) => {
  let author: ApiClient;
  let reader: ApiClient;

  const postReview = (api: ApiClient, rating: number, text = '') =>
    readResponse(api.POST('/places/{placeId}/reviews', { params, body: { rating, text } }));

  beforeAll(async () => {
    author = (await signUp(target, 'Test Author')).api;
    reader = (await signUp(target, 'Test Reader')).api;
  });

  afterEach(() => Promise.all([deleteReview(author, placeId), deleteReview(reader, placeId)]));

  it('returns a created review with trimmed text and the display name', async () => {
    expect(await postReview(author, 4, ' Lovely ')).toMatchObject({
      placeId,
      rating: 4,
      text: 'Lovely',
      authorLabel: 'Test Author',
    });
  });

  it('returns the newest review first, with the own review and the summary', async () => {
    const olderReview = await postReview(author, 2);
    const newerReview = await postReview(reader, 5);

    expect(await fetchReviewPage(author, placeId)).toEqual({
      reviews: [newerReview, olderReview],
      ownReview: olderReview,
      summary: { averageRating: 3.5, reviewCount: 2, ratingCounts: [0, 1, 0, 0, 1] },
      nextCursor: null,
    });
  });

  it('rejects a second review with review_exists', async () => {
    await postReview(author, 4);

    await expect(postReview(author, 5)).rejects.toMatchObject({
      status: 409,
      code: 'review_exists',
    });
  });

  it('accepts 1,000 emoji and rejects 1,001', async () => {
    await expect(postReview(author, 5, '🍓'.repeat(1001))).rejects.toMatchObject({ status: 422 });
    await expect(postReview(author, 5, '🍓'.repeat(1000))).resolves.toMatchObject({ rating: 5 });
  });

  it('rejects an unknown place with place_not_found', async () => {
    await expect(fetchReviewPage(author, 'no-such-place')).rejects.toMatchObject({
      status: 404,
      code: 'place_not_found',
    });
  });

  it('lets saveReview replace a review that the app did not know of', async () => {
    const { id } = await postReview(author, 2);

    expect(await saveReview(author, placeId, { rating: 5 }, false)).toMatchObject({
      id,
      rating: 5,
    });
  });

  it('lets saveReview recreate a review that another device deleted', async () => {
    const review = await saveReview(author, placeId, { rating: 5 }, true);

    expect((await fetchReviewPage(author, placeId)).ownReview).toEqual(review);
  });

  it('carries the rating in the catalogue', async () => {
    await postReview(author, 4);

    const { places } = await readResponse(author.GET('/places'));

    expect(places.find(({ id }) => id === placeId)).toMatchObject({
      averageRating: 4,
      reviewCount: 1,
    });
  });

  it('accepts a report from anyone but the author', async () => {
    const { id } = await postReview(author, 1);

    await expect(reportReview(reader, id, 'spam')).resolves.toBeUndefined();
    await expect(reportReview(author, id, 'spam')).rejects.toMatchObject({
      code: 'cannot_report_own_review',
    });
  });

  it('omits the reviews of an author until the author is unblocked', async () => {
    const review = await postReview(author, 1);

    await setAuthorBlocked(reader, review.userId, true);
    expect(await fetchBlockedAuthors(reader)).toMatchObject([{ authorLabel: 'Test Author' }]);
    expect((await fetchReviewPage(reader, placeId)).reviews).toEqual([]);

    await setAuthorBlocked(reader, review.userId, false);
    expect((await fetchReviewPage(reader, placeId)).reviews).toEqual([review]);
  });

  it('removes the review of a deleted account', async () => {
    const { api } = await signUp(target);
    await postReview(api, 1);

    await readResponse(api.DELETE('/account'));

    expect((await fetchReviewPage(reader, placeId)).summary.reviewCount).toBe(0);
  });
});
