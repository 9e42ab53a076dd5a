import { PARTS, type Part } from '../../../../src/types/api/summaries';
import { hashOf, mix, presentFeatures, type Features } from '../../learning/features';
import { chances, readModel, scores, type LinearModel } from '../../learning/linearModel';
import { packageFile } from '../../runtime/packageFile';

export const ROLE_MODEL_FILE = packageFile('server/seed/models/sentenceRoles.bin');

/** The rest of a longer sentence adds time and no accuracy. */
const LONGEST_READ = 600;
const [START, PLACE, FROM_START, FROM_END, LENGTH, BEFORE, AFTER] = [1, 2, 3, 4, 5, 6, 7];

/** Words, signs, and one token for any number. */
function tokensOf(sentence: string): number[] {
  const text = sentence.slice(0, LONGEST_READ).toLowerCase();
  return (text.replace(/\d[\d.,·]*/g, '0').match(/[a-z]+|[0%<=>?±]/g) ?? []).map(hashOf);
}

/** Each sentence's words, word pairs, place and neighbours. A change here needs a new model. */
export function roleFeatures(sentences: string[]): Features[] {
  const all = sentences.map(tokensOf);
  const near = (kind: number, tokens: number[] = [START]): number[] =>
    tokens.map((token) => mix(kind, token));
  return all.map((tokens, i) => {
    const pairs = tokens.map((token, at) => mix(tokens[at - 1] ?? START, token));
    const shape = [
      mix(START, pairs[1] ?? 0),
      mix(PLACE, Math.floor((10 * i) / all.length)),
      mix(FROM_START, Math.min(i, 6)),
      mix(FROM_END, Math.min(all.length - i, 6)),
      mix(LENGTH, Math.min(tokens.length >> 3, 6)),
    ];
    return presentFeatures([
      { value: 1.5, ids: [...shape, pairs[0] ?? 0] },
      { value: 1, ids: [...tokens, ...pairs] },
      { value: 0.4, ids: [...near(BEFORE, all[i - 1]), ...near(AFTER, all[i + 1])] },
    ]);
  });
}

/** Viterbi: the best part for each sentence, where parts may be skipped but never go back. */
function bestPath(rows: number[][]): Part[] {
  let paths = PARTS.map(() => ({ total: 0, parts: [] as Part[] }));
  const best = (some: typeof paths) => some.reduce((a, b) => (b.total > a.total ? b : a));
  for (const row of rows) {
    paths = PARTS.map((part, i) => {
      const { total, parts } = best(paths.slice(0, i + 1));
      return { total: total + Math.log(row[i]!), parts: [...parts, part] };
    });
  }
  return best(paths).parts;
}

let model: LinearModel | undefined;

export interface Guess {
  part: Part;
  /** Of each of `PARTS`, judged by the sentence alone; 0 for one that its heading rules out. */
  chances: number[];
}

/** The part of each sentence: its heading's, or the model's choice among those that it allows. */
export function assignParts(sentences: { text: string; parts: readonly Part[] }[]): Guess[] {
  const guesses: Guess[] = [];
  let features: Features[] | undefined;
  while (guesses.length < sentences.length) {
    const { parts } = sentences[guesses.length]!;
    const rows: number[][] = [];
    for (let i = guesses.length; sentences[i]?.parts === parts; i++) {
      let row = PARTS.map(() => 1);
      if (parts.length > 1) {
        model ??= readModel(ROLE_MODEL_FILE);
        features ??= roleFeatures(sentences.map(({ text }) => text));
        row = chances(scores(model, features[i]!));
      }
      rows.push(PARTS.map((part, at) => (parts.includes(part) ? row[at]! : 0)));
    }
    guesses.push(...bestPath(rows).map((part, i) => ({ part, chances: rows[i]! })));
  }
  return guesses;
}
