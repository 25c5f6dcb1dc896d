export const fontFamily = {
  light: 'PlusJakartaSans_300Light',
  regular: 'PlusJakartaSans_400Regular',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
} as const;

export const typography = {
  numeral: { fontFamily: fontFamily.light, fontSize: 38, lineHeight: 48 },
  smallNumeral: { fontFamily: fontFamily.regular, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fontFamily.semibold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 24 },
  largeBody: { fontFamily: fontFamily.regular, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fontFamily.semibold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 2;

/** Like the system's bars, fixed headers and footers grow less, to leave height for content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** The scale at which an eight-digit numeral still fits in a card on a 320 pt screen. */
const MAX_NUMERAL_FONT_SCALE = 1.1;
/** The scale at which a long word of a title still fits on one line. */
const MAX_TITLE_FONT_SCALE = 1.5;

export function getMaxFontScale(variant: TextVariant): number {
  if (variant === 'numeral') return MAX_NUMERAL_FONT_SCALE;
  return variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE;
}
