import { BlurView } from '@react-native-community/blur';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import type { BlurViewProps } from '../types';

const BLUR_AMOUNT = 20;

export function NativeBlurView({ colorScheme, fallbackColor, style }: BlurViewProps): ReactElement {
  // Android's blur redraws the whole window on each frame, and cannot sample the map's surface.
  if (Platform.OS !== 'ios') {
    return <View style={[style, { backgroundColor: fallbackColor }]} />;
  }

  return (
    <BlurView
      blurType={colorScheme}
      blurAmount={BLUR_AMOUNT}
      reducedTransparencyFallbackColor={fallbackColor}
      style={style}
    />
  );
}
