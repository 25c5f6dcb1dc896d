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

/** The size at which a seven-digit number still fits on one line of a 320 pt screen. */
const MAX_SCALED_FONT_SIZE = 46;

export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / typography[variant].fontSize);
}
