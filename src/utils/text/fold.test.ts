import { expect, it } from 'vitest';
import { fold } from './fold';

it.each([
  ['Müller', 'muller'],
  ['Mu\u0308ller', 'muller'],
  ['SØRENSEN', 'sorensen'],
  ['Członkowska', 'czlonkowska'],
  ['Weiß', 'weiss'],
  ['Yılmaz İ', 'yilmaz i'],
  ['Aβ42', 'aβ42'],
])('folds %s to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});
