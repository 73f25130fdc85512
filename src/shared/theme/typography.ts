/** One family for each weight. With `fontWeight` set, Android falls back to the system font. */
export const FONTS = {
  regular: 'Pretendard-Regular',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
} as const;

export const TEXT_STYLES = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.bold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  title: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  hour: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 14 },
  small: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 },
  smallStrong: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The largest font scale for text in a container that cannot grow, such as the grid or an app bar. */
export const MAX_FIXED_LAYOUT_FONT_SCALE = 1.3;
