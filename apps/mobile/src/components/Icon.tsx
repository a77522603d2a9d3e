import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../theme';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The control or text beside it carries the accessible label. */
export function Icon({ icon, size = 16, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
}
