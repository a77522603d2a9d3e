import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { sm: 12, md: 14, lg: 20, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const shadows = {
  floating: '0 2px 10px rgba(0, 0, 0, 0.16)',
  raised: '0 8px 24px rgba(0, 0, 0, 0.14)',
  sheet: '0 -4px 20px rgba(0, 0, 0, 0.14)',
} as const;

// Each file is named after its PostScript name, so one `fontFamily` serves iOS and Android.
export const fonts = {
  displayBold: 'FamiljenGrotesk-Bold',
  display: 'FamiljenGrotesk-SemiBold',
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
} as const;

export const typography = {
  largeTitle: { fontFamily: fonts.displayBold, fontSize: 32, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fonts.displayBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  name: { fontFamily: fonts.display, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 23 },
  callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  calloutStrong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
