import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, type TextVariant } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** A text button without padding, for use beside other text. */
export function TextLink({
  label,
  onPress,
  variant = 'calloutStrong',
  style,
}: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={[styles.link, style]}>
      <AppText variant={variant} color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
