import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import mark from '../assets/images/mark.png';
import { createThemedStyles, radii, shadows } from '../theme';

export const BRAND_MARK_SIZE = 76;

/** The strawberry pin on a raised tile. */
export function BrandMark(): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.tile}>
      <Image source={mark} style={styles.mark} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignSelf: 'center',
    width: BRAND_MARK_SIZE,
    height: BRAND_MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
    backgroundColor: colors.elevated,
    boxShadow: shadows.raised,
  },
  mark: { width: 58, height: 58 },
}));
