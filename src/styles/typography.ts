import type { TextStyle } from 'react-native';

/** Each weight is its own family: Android does not select a custom font's file by `fontWeight`. */
export const fonts = {
  medium: 'Montserrat_500Medium',
  semiBold: 'Montserrat_600SemiBold',
  bold: 'Montserrat_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 44, lineHeight: 54, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  labelMedium: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 18 },
  eyebrow: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
