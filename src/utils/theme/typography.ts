export const FONTS = { regular: 'SourceSans3-Regular', semibold: 'SourceSans3-SemiBold' } as const;

export const typography = {
  screenTitle: { fontFamily: FONTS.semibold, fontSize: 28, lineHeight: 34 },
  articleTitle: { fontFamily: FONTS.semibold, fontSize: 23, lineHeight: 29 },
  cardTitle: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 26 },
  secondary: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  meta: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export type TextVariant = keyof typeof typography;
