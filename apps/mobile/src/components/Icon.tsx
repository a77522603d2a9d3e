import type { IconDefinition } from '@fortawesome/free-solid-svg-icons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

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
  const [width, height, , , pathData] = icon.icon;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${width} ${height}`}>
        <Path d={String(pathData)} fill={colors[color]} />
      </Svg>
    </View>
  );
}
