import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createThemedStyles, radii } from '../../theme';

export const STOP_NUMBER_SIZE = 26;

/** Matches the stop's marker on the map. A stop without a number shows a dash. */
export function StopNumber({ number }: { number: number | null }): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.badge, number === null && styles.unnumbered]}>
      <AppText
        variant="captionStrong"
        color={number === null ? 'textSecondary' : 'onPrimary'}
        maxFontSizeMultiplier={1.2}
      >
        {number ?? '–'}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    width: STOP_NUMBER_SIZE,
    height: STOP_NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  unnumbered: { backgroundColor: colors.fill },
}));
