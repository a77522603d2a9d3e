import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../hooks/useServices';
import { useTheme } from '../theme';

/** Fills its parent with a blurred, tinted surface. Render it as the parent's first child. */
export function FrostedBackground({ borderRadius = 0 }: { borderRadius?: number }): ReactElement {
  const { BlurView } = usePlatform();
  const { colors, colorScheme } = useTheme();

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
      <BlurView
        colorScheme={colorScheme}
        fallbackColor={colors.frostedOpaque}
        style={StyleSheet.absoluteFill}
      />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.frosted }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
});
