export const RATINGS = [1, 2, 3, 4, 5] as const;

export type Rating = (typeof RATINGS)[number];

export const MAX_REVIEW_LENGTH = 1000;

/** Counts as the server does: Unicode code points, after trimming. */
export function countReviewCharacters(text: string): number {
  return [...text.trim()].length;
}
