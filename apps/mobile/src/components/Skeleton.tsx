import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. Reduced motion stops the pulse. */
export function Skeleton({
  width = '100%',
  height,
  borderRadius = 6,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}
