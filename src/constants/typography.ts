import type { TextStyle } from 'react-native';

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -0.5 },
  figure: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  title: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
  row: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  small: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system font scale applied to a label that cannot wrap. */
export const SINGLE_LINE_MAX_FONT_SCALE = 1.3;
