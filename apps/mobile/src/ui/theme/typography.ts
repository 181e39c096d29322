/** Each weight is a family of its own: Android does not select a custom font by `fontWeight`. */
export const FONTS = {
  serif: 'Fraunces-SemiBold',
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.serif, fontSize: 44, lineHeight: 46, letterSpacing: -1.4 },
  headline: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 35, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.serif, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  subtitle: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  callBeatNumber: { fontFamily: FONTS.bold, fontSize: 132, lineHeight: 132 },
  callStatus: { fontFamily: FONTS.bold, fontSize: 48, lineHeight: 52 },
  callLabel: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 24 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
