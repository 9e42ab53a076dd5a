import { expect, it } from 'vitest';
import { steadyCount } from './describeEffect';

const shape = (text) => text.replace(/\u2007/g, '_').replace(/\u2008/g, "'");

it.each([
  [undefined, 3, 'en', '__\u2012'],
  [7, 3, 'en', '__7'],
  [1768, 3, 'en', '_2k'],
  [7, 4, 'en', "'___7"],
  [1768, 4, 'en', '1,768'],
  [1768, 4, 'nl', '1.768'],
  [1768, 4, 'es', "'1768"],
])('writes %s in the room of %i digits in %s', (count, digits, language, written) => {
  expect(shape(steadyCount(count, digits, language))).toBe(written);
});
