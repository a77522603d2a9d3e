import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Text, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

// Titles start large, so they scale less than body text, as they do in iOS Dynamic Type.
const MAX_TITLE_SCALE = 1.4;
const MAX_TEXT_SCALE = 2;

/** React Native has no live regions for Text, so changes are announced explicitly. */
function useLiveAnnouncement({ children, role, 'aria-live': liveness }: TextProps): void {
  const text = liveness && typeof children === 'string' ? children : null;
  // An alert is also announced when it first appears.
  const announcedText = useRef(role === 'alert' ? null : text);

  useEffect(() => {
    if (text !== null && text !== announcedText.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    announcedText.current = text;
  }, [text]);
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const isTitle = variant === 'largeTitle' || variant === 'title';
  useLiveAnnouncement(textProps);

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
