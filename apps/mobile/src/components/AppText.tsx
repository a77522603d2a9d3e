import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

// Titles start large, so they scale less than body text, as they do in iOS Dynamic Type.
const MAX_TITLE_SCALE = 1.4;
const MAX_TEXT_SCALE = 2;

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isTitle = variant === 'largeTitle' || variant === 'title';

  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_SCALE : MAX_TEXT_SCALE}
      android_hyphenationFrequency="normal"
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
