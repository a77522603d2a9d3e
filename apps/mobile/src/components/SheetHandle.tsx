import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';

/** A decorative `handleComponent`. The library's own handle has untranslated labels. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();

  return <View aria-hidden style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.handle,
  },
}));
