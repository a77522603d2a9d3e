import { useWindowDimensions } from 'react-native';

import { radii } from '../../../theme';

/** How far the rounded top of the content covers the carousel. */
export const CONTENT_OVERLAP = radii.xl;

const MAX_WIDTH_RATIO = 0.78;
const MAX_HEIGHT_RATIO = 0.37;

/** Returns the carousel's height, which leaves the name and status visible on a short phone. */
export function usePhotoHeight(): number {
  const { width, height } = useWindowDimensions();

  return Math.round(Math.min(width * MAX_WIDTH_RATIO, height * MAX_HEIGHT_RATIO)) + CONTENT_OVERLAP;
}
