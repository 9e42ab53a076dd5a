const light = {
  page: '#FBFAF7',
  raised: '#FFFFFF',
  ink: '#1B2428',
  muted: '#515D63',
  accent: '#0B6470',
  tint: '#E3F0F1',
  outline: '#75828A',
  hairline: '#DEDDD6',
  notice: '#7A4B00',
  noticeGround: '#FBF0D9',
  danger: '#A82A22',
  scrim: '#1B242880',
};

export type Colors = typeof light;
export type ColorRole = keyof Colors;

const dark: Colors = {
  page: '#12171A',
  raised: '#1C2428',
  ink: '#E6EAEB',
  muted: '#A5B1B6',
  accent: '#72C7D1',
  tint: '#15343A',
  outline: '#76858C',
  hairline: '#2B353A',
  notice: '#EBC274',
  noticeGround: '#33290F',
  danger: '#F2998F',
  scrim: '#000000A6',
};

export const palettes = { light, dark };

export const GUTTER = 20;
export const RADIUS = 8;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
/** The greatest width of a column of text. */
export const COLUMN = 640;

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
