import { describe, expect, it } from 'vitest';
import { palettes } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const value = parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [one, other].map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ['page', 'raised', 'tint', 'noticeGround'];
const TEXT = [
  ...['ink', 'muted', 'accent', 'notice', 'danger'].flatMap((ink) => GROUNDS.map((g) => [ink, g])),
  ...['accent', 'danger', 'ink'].map((ground) => ['page', ground]),
  ['tint', 'ink'],
];

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  it('gives text a contrast of 4.5 on every ground it stands on', () => {
    expect(TEXT.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  });

  it('gives the outline of a control a contrast of 3', () => {
    expect(GROUNDS.filter((ground) => contrast(colors.outline, colors[ground]) < 3)).toEqual([]);
  });
});
