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
