import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { localizeNumbers } from './numberMasks';
import { translateSentences } from './translateSentences';

/** Translates word by word, and copies what it does not know, as a model copies names. */
function wordByWord(dictionary, damage = (text) => text) {
  const seen = [];
  const model = async (texts) => {
    seen.push(...texts);
    return texts.map((text) =>
      damage(
        text.replace(/\p{L}+/gu, (word) => dictionary[word] ?? word),
        text,
      ),
    );
  };
  return Object.assign(model, { seen });
}

const DUTCH = {
  Risk: 'Risico',
  fell: 'daalde',
  in: 'bij',
  adults: 'volwassenen',
  and: 'en',
  not: 'niet',
  rose: 'steeg',
};
const translate = async (model, sentence, lang = 'nl', attempt = 1) => {
  const [{ result, damage }] = await translateSentences(model, [sentence], lang, attempt);
  return result ?? damage;
};

describe('numbers', () => {
  it.each([
    ['nl', '12,345.60 and 0·70, P<.001', '12.345,60 and 0,70, P<0,001'],
    ['es', '1,234,567 of 2019 and 12 345', '1\u00a0234\u00a0567 of 2019 and 12 345'],
    ['nl', '(0.55, 0.94), (-1.5,-0.2), 1,2,3', '(0,55; 0,94), (-1,5; -0,2), 1, 2, 3'],
    [
      'es',
      'B.1.1.7, Nav1.7, 22q11.2, EC 3.4.24.56, 5.1 × 10⁻⁸',
      'B.1.1.7, Nav1.7, 22q11.2, EC 3.4.24.56, 5,1 × 10⁻⁸',
    ],
  ])('are written the %s way in "%s"', (lang, text, expected) => {
    expect(localizeNumbers(text, lang)).toBe(expected);
  });

  it('pass the model as plain stand-ins, and statistics are worded in code', async () => {
    const model = wordByWord(DUTCH);
    const sentence =
      'Risk fell 4.5% in 1,234 adults ≥65 (hazard ratio, 0·72; 95% CI −0.55 to 0.94; P<.01).';
    expect(await translate(model, sentence)).toBe(
      'Risico daalde 4,5% bij 1.234 volwassenen ≥65 (hazardratio, 0,72; 95% BI −0,55 tot 0,94; P<0,01).',
    );
    expect(model.seen).toEqual([
      expect.stringMatching(/^Risk fell \d{3}% in \d{3} adults \d{3} \(\d{3}\)\.$/),
    ]);
  });

  it('keep a comparator that older records spell out', async () => {
    expect(await translate(wordByWord(DUTCH), 'Risk fell > or =5.')).toBe('Risico daalde ≥5.');
  });

  it('keep their scale, which English names differently', async () => {
    expect(await translate(wordByWord(DUTCH), 'Risk fell in 1.2 billion adults.')).toBe(
      'Risico daalde bij 1,2 miljard volwassenen.',
    );
  });

  it('are hidden too when the model gets their words wrong', async () => {
    const model = wordByWord({ ...DUTCH, forty: 'vier', two: 'twintig' });
    expect(await translate(model, 'Risk fell in forty-two adults.')).toBe(
      'Risico daalde bij 42 volwassenen.',
    );
  });

  it('are all hidden at the second attempt', async () => {
    const model = wordByWord(DUTCH);
    expect(await translate(model, 'Risk fell in 60 adults.', 'nl', 2)).toBe(
      'Risico daalde bij 60 volwassenen.',
    );
    expect(model.seen[0]).not.toContain('60 ');
  });

  it('arrive right or not at all, whatever the model does to them', async () => {
    const number = fc
      .tuple(fc.integer({ min: -99999, max: 99999 }), fc.nat(2))
      .map(([digits, places]) => digits / 10 ** places || 7);
    const mishap = fc.constantFrom(
      (text) => text,
      (text) => text.replace(/\d/, (digit) => (Number(digit) + 1) % 10),
      (text) => text.replace(/\d+/, ''),
      (text) => text.replace(/\d+/, '$& $&'),
      (text) => text.replace(/\d+/, '$&,5'),
      (text) => text.replace(/(\d+)(\D+)(\d+)/, '$3$2$1'),
    );
    await fc.assert(
      fc.asyncProperty(number, number, mishap, async (a, b, damage) => {
        const [en, nl] = ['en-GB', 'nl-NL'].map((locale) =>
          [a, b].map((value) => value.toLocaleString(locale)),
        );
        const result = await translate(
          wordByWord(DUTCH, damage),
          `Risk fell ${en[0]} and ${en[1]}.`,
        );
        if (typeof result === 'string' || damage('1 en 2') === '1 en 2')
          expect(result).toBe(`Risico daalde ${nl[0]} en ${nl[1]}.`);
      }),
      { numRuns: 300 },
    );
  });
});

describe('words', () => {
  it('survive a model that drops characters it does not know', async () => {
    const model = wordByWord(DUTCH, (text) => text.replace(/[^ -~]/g, ''));
    expect(await translate(model, 'Aβ42 and α-synuclein fell 3 ± 1 μg/mL.')).toBe(
      'Aβ42 en α-synuclein daalde 3 ± 1 μg/mL.',
    );
  });

  it('are hidden once the model has damaged them', async () => {
    const model = wordByWord({
      ...DUTCH,
      DAWN: 'dageraad',
      lecanemab: 'lecanum',
      seizures: 'beslagen',
    });
    expect(await translate(model, 'In DAWN lecanemab and seizures fell.')).toBe(
      'In DAWN lecanemab en aanvallen daalde.',
    );
    expect(model.seen).toHaveLength(2);
  });

  it.each([
    ['nl', 'slag', 'Beroerte.'],
    ['es', 'accidente cerebrovascular', 'Ictus.'],
    ['es', 'apoplejía', 'Ictus.'],
  ])('give stroke its name in %s when the model says "%s"', async (lang, said, expected) => {
    expect(await translate(wordByWord({ Stroke: said }), 'Stroke.', lang)).toBe(expected);
  });

  it('get back an abbreviation that the model changed', async () => {
    const model = wordByWord({ ...DUTCH, EVT: 'TEV' });
    expect(await translate(model, 'Risk fell in EVT.')).toBe('Risico daalde bij EVT.');
    expect(model.seen).toHaveLength(1);
  });

  it('take no abbreviation of other words for one that was lost', async () => {
    const model = wordByWord({ ...DUTCH, MS: 'sclerose', imaging: 'RM' });
    expect(await translate(model, 'MS fell in imaging.')).toBe('MS daalde bij RM.');
  });

  it('go clause by clause when the model drops the end of a sentence', async () => {
    const model = wordByWord({ ...DUTCH, but: 'Maar' }, (text) => text.replace(/,.*/, '.'));
    expect(await translate(model, 'Risk fell in adults, but not in 12 adults.')).toBe(
      'Risico daalde bij volwassenen, maar niet bij 12 volwassenen.',
    );
  });

  it('are given up when a "not" keeps getting lost', async () => {
    expect(await translate(wordByWord({ ...DUTCH, not: 'wel' }), 'Risk rose not.')).toEqual([
      'negation',
    ]);
  });

  it('are given up when the model was cut off', async () => {
    expect(await translate(async (texts) => texts.map(() => null), 'Risk fell.')).toEqual([
      'garbled',
    ]);
  });
});
