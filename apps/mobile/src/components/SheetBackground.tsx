import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, shadows } from '../theme';

/** A decorative `backgroundComponent`. The library's own background has untranslated labels. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.elevated,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
}));
