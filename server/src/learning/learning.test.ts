import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { hashOf, presentFeatures } from './features';
import { chanceOfYes, chances, readModel, scores, writeModel } from './linearModel';
import { NO, train, YES } from './train';

const words = (text) => presentFeatures([{ value: 1, ids: text.split(' ').map(hashOf) }]);
const example = (text, allowed, weight = 1) => ({ features: words(text), allowed, weight });
const TRAINING = { outputs: 2, bits: 12, epochs: 20, rate: 0.5 };
const EXAMPLES = [
  example('red apple', [0]),
  example('red cherry', [0]),
  example('green apple', [1]),
  example('green pear', [1]),
  example('grey stone', [2]),
  example('ripe cherry', [0, 1]),
];
const likeliest = (model, text) => {
  const odds = chances(scores(model, words(text)));
  return odds.indexOf(Math.max(...odds));
};

describe('training', () => {
  it('learns each output, and "none of them"', () => {
    const model = train(EXAMPLES, TRAINING);
    expect(['red plum', 'green plum', 'grey'].map((text) => likeliest(model, text))).toEqual([
      0, 1, 2,
    ]);
  });

  it('settles an example with several allowed outputs by the others', () => {
    expect(likeliest(train(EXAMPLES, TRAINING), 'ripe')).toBe(0);
  });

  it('gives the same weights each time, dropout included', () => {
    const again = () => train(EXAMPLES, { ...TRAINING, dropout: 0.3, runs: 2 });
    expect(again()).toEqual(again());
  });

  it('follows the weightier of two examples that disagree', () => {
    const examples = [example('plum', YES, 3), example('plum', NO)];
    const model = train(examples, { ...TRAINING, outputs: 1, epochs: 200, rate: 0.2 });
    expect(chanceOfYes(model, words('plum'))).toBeCloseTo(0.75, 1);
  });

  it('gives a rare feature more of the weight when asked to', () => {
    const examples = [example('fig pear', YES), ...Array(30).fill(example('fig', YES))];
    const rareShare = (rarity) => {
      const model = train(examples, { ...TRAINING, outputs: 1, rate: 0.001, rarity });
      return scores(model, words('pear'))[0] / scores(model, words('fig'))[0];
    };
    expect(rareShare(1)).toBeGreaterThan(2 * rareShare(0));
  });

  it('does not learn a feature of too few examples, nor anything from none', () => {
    expect(scores(train(EXAMPLES, { ...TRAINING, leastExamples: 2 }), words('pear'))).toEqual([
      0, 0,
    ]);
    expect(scores(train([], TRAINING), words('pear'))).toEqual([0, 0]);
  });
});

it('counts a present feature once, with the value of its first group', () => {
  const groups = [
    { value: 1, ids: [5, 5] },
    { value: 0.5, ids: [5, 6] },
  ];
  expect(presentFeatures(groups)).toEqual({ ids: [5, 6], values: [1, 0.5] });
  expect(presentFeatures(groups).ids).toEqual([5, 6]);
});

describe('a model file', () => {
  const folder = mkdtempSync(join(tmpdir(), 'model-'));
  const path = join(folder, 'fruit.bin');
  const model = train(EXAMPLES, TRAINING);
  afterAll(() => rmSync(folder, { recursive: true }));

  it('gives back the scores, to within its rounding', () => {
    writeModel(path, model);
    expect(scores(readModel(path), words('green cherry'))).toEqual(
      scores(model, words('green cherry')).map((score) => expect.closeTo(score, 1)),
    );
  });

  it.each([0, 7, -1])('is refused by name when cut at byte %i', (end) => {
    writeModel(path, model);
    writeFileSync(path, readFileSync(path).subarray(0, end));
    expect(() => readModel(path)).toThrow(/fruit\.bin is damaged/);
  });
});
