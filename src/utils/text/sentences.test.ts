import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { splitSentences } from './sentences';

describe('splitting sentences', () => {
  it.each([
    ['Falls were 12% vs. 18% in all.', 'Few stopped.'],
    ['Outcome was good.', 'mRS scores fell.', 'p-tau217 rose.', 'α-Synuclein did not.'],
    ['We gave vitamin D.', '40 adults took it (see Fig. 2).'],
    ['As Müller et al. 2019 found, e.g. MRI helps.', 'It was approved by the U.S. Food agency.'],
    ['Risk fell (HR 0. 72; P = .03. Two-sided).', 'Why?', 'Nobody knows.'],
    ['The stay was 4. 8+/-1.4 days, with p = 0. 04 overall.'],
    ['They were assigned to 1.0 or 2. 5 mg/day of the drug.'],
    ['The Michael J. Fox Foundation paid for Group B.', 'Falls were rare.'],
    ['It was caused by S. aureus in most.'],
  ])('keeps "%s" whole', (...sentences) => {
    expect(splitSentences(sentences.join(' '))).toEqual(sentences);
  });

  it('parts sentences that lost the space between them', () => {
    expect(splitSentences('We tested it.Results24 adults fell.Few died.')).toEqual([
      'We tested it.',
      'Results24 adults fell.',
      'Few died.',
    ]);
  });

  it('loses and adds nothing but space', () => {
    const piece = fc.constantFrom(
      'We',
      ' ',
      '. ',
      '.',
      '\n',
      '(',
      ')',
      'vs',
      '0',
      '12',
      'Methods',
      'mRS',
      '? ',
    );
    fc.assert(
      fc.property(fc.string({ unit: piece, maxLength: 40 }), (text) => {
        const sentences = splitSentences(text);
        expect(sentences.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(sentences).not.toContain('');
      }),
    );
  });
});
