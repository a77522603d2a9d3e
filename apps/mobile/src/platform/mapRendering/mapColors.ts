import { darkColors, lightColors } from '../../theme/colors';

export const MAP_COLORS = {
  light: {
    water: '#B3DAF0',
    land: '#EEF1E4',
    border: '#A9AE9F',
    accent: lightColors.primary,
    onAccent: lightColors.onPrimary,
    label: lightColors.text,
    labelHalo: lightColors.background,
    markerOutline: lightColors.background,
  },
  dark: {
    water: '#0B1C2E',
    land: '#2B3134',
    border: '#6C7478',
    accent: darkColors.primary,
    onAccent: darkColors.onPrimary,
    label: darkColors.text,
    labelHalo: darkColors.surface,
    markerOutline: lightColors.background,
  },
};

export type MapColors = (typeof MAP_COLORS)['light'];
