import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeWithShared, sharedFile } from '../../../test/support/shared';
import { checkNumbers } from './checkNumbers';
import { readQuantities } from './readQuantities';

const keysOf = (text, lang) =>
  readQuantities(text, lang)
    .filter(({ loose }) => !loose)
    .map(({ key }) => key);

describe('reading numbers', () => {
  it.each([
    ['en', 'OR 1·31 (1·02–1·68), p≤.05', ['1.31', '1.02', '1.68', '≤0.05']],
    ['en', 'from -3.1 to −0.4, or 2 - 6', ['-3.1', '-0.4', '2', '6']],
    ['en', 'β = -\u20090.31 (-0.5--0.1)', ['-0.31', '-0.5', '-0.1']],
    ['en', 'weeks 1,2,4 (0.55,0.94)', ['1', '2', '4', '0.55', '0.94']],
    [
      'en',
      '2,500,000 people, 3 × 10⁹/L, 10^(-3), 2E-4',
      ['2500000', '3000000000', '0.001', '0.0002'],
    ],
    ['en', 'IL-6, Nav1.7 and 4 mm³', ['il6', 'nav1.7', '4', 'mm³']],
    ['en', 'a phase Ib/II trial', ['1b', '2']],
    ['en', 'two three-day courses', ['2', '3']],
    ['en', 'between twenty and five', ['20', '5']],
    ['en', 'Two thousand three hundred and sixty-one', ['2361']],
    ['en', 'one of both, in thirty percent', ['30%']],
    ['nl', 'driehonderdzevenenzestig van 1.200 (30,6%)', ['367', '1200', '30.6%']],
    ['nl', 'twee en twintig, een achterstand', ['2', '20']],
    ['es', 'doscientas treinta y una de 2,5 millones', ['231', '2500000']],
    ['es', 'el 7 por ciento, entre dos y tres', ['7%', '2', '3']],
  ])('reads %s "%s"', (lang, text, keys) => {
    expect(keysOf(text, lang)).toEqual(keys);
  });

  it("agrees with each language's own way of writing a value", () => {
    const locale = { en: 'en-GB', nl: 'nl-NL', es: 'es-ES' };
    const values = fc.integer({ min: -9e9, max: 9e9 }).filter(Boolean);
    fc.assert(
      fc.property(values, fc.nat(4), fc.constantFrom('en', 'nl', 'es'), (digits, places, lang) => {
        const value = Number(`${digits}e-${places}`);
        const written = value.toLocaleString(locale[lang], { maximumFractionDigits: 4 });
        expect(keysOf(`(${written})`, lang)).toEqual([String(value)]);
      }),
    );
  });
});

describe('the number check', () => {
  const source =
    'Of 1,080 adults, 14.2% and 9.1% relapsed (HR 0.72; P<.01). Both arms had 3 falls.';

  it.each([
    ['en', 'Both arms had 3 falls.'],
    ['nl', 'Van 1.080 volwassenen viel 14,2% en 9,1% terug (HR 0,72; P<0,01).'],
    ['es', 'Los dos grupos tuvieron tres caídas.'],
    ['en', 'There were 3 falls among 1080 adults.'],
  ])('passes %s "%s"', (lang, summary) => {
    expect(checkNumbers(source, summary, lang)).toBeNull();
  });

  it.each([
    ['en', 'Relapse was rarer (HR 0.62).', '"0.62" is not in the abstract'],
    ['en', '080 adults, 14.2% and 9.1% relapsed (HR 0.72; P<.01).', '"080" is not in the abstract'],
    ['nl', 'Van 1,080 volwassenen.', '"1,080" is not in the abstract'],
    ['es', 'Recayó el 9,1% y el 14,2%.', "9.1%, 14.2% are not in the abstract's order"],
    ['es', 'Hubo cuatro caídas.', '"cuatro" is not in the abstract'],
  ])('fails %s "%s"', (lang, summary, fault) => {
    expect(checkNumbers(source, summary, lang)).toBe(fault);
  });

  it('notices any changed digit', () => {
    const places = [...source.matchAll(/\d/g)].map(({ index }) => index);
    fc.assert(
      fc.property(fc.constantFrom(...places), fc.integer({ min: 1, max: 9 }), (at, step) => {
        const digit = (Number(source[at]) + step) % 10;
        // "Both" bears out a 2.
        fc.pre(!(source[at] === '3' && digit === 2));
        const changed = source.slice(0, at) + digit + source.slice(at + 1);
        expect(checkNumbers(source, changed, 'en')).not.toBeNull();
      }),
    );
  });
});

describeWithShared('the reference cases of the number check', () => {
  it('gets all 78 right', () => {
    const lines = readFileSync(sharedFile('summaries/number-cases.jsonl'), 'utf8')
      .trim()
      .split('\n');
    const wrong = lines
      .map((line) => JSON.parse(line))
      .filter(
        ({ source, summary, lang, ok }) => (checkNumbers(source, summary, lang) === null) !== ok,
      );
    expect(lines).toHaveLength(78);
    expect(wrong).toEqual([]);
  });
});
