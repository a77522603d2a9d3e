export const RATINGS = [1, 2, 3, 4, 5] as const;

/** Counts as the server does: Unicode code points, after trimming. */
export function countReviewCharacters(text: string): number {
  return [...text.trim()].length;
}
