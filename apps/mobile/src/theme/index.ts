export type { ColorName } from './colors';
export { ColorSchemeContext, createThemedStyles, useTheme, type ColorScheme } from './theme';
export {
  fonts,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
  typography,
  type TextVariant,
} from './tokens';
