import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { packageFile } from '../../runtime/packageFile';
import { PARTS, type Part } from '../summarizer';
import { FEATURE_ROWS, roleFeatures } from './roleFeatures';

export const ROLES = PARTS.length;
export const WEIGHTS_FILE = packageFile('server/seed/models/sentenceRoles.bin.gz');

/** A weight per role for each feature row, then for each role that can precede, then for the start. */
export type Weights = Int8Array | Float32Array;
export const WEIGHT_COUNT = (FEATURE_ROWS + ROLES + 1) * ROLES;
export const transitionAt = (from: number, to: number): number =>
  (FEATURE_ROWS + from) * ROLES + to;

export function loadWeights(): Weights {
  return new Int8Array(gunzipSync(readFileSync(WEIGHTS_FILE)));
}

export function scoreRoles(weights: Weights, rows: Int32Array): number[] {
  let [objective, methods, results, conclusion] = [0, 0, 0, 0];
  for (let i = 0; i < rows.length; i++) {
    const at = rows[i]! * ROLES;
    objective += weights[at]!;
    methods += weights[at + 1]!;
    results += weights[at + 2]!;
    conclusion += weights[at + 3]!;
  }
  return [objective, methods, results, conclusion];
}

/** Viterbi: the best role for each sentence, where roles may be skipped but never go back. */
export function bestPath(weights: Weights, scores: number[][]): number[] {
  let totals = scores[0]!.map((score, role) => score + weights[transitionAt(ROLES, role)]!);
  const origins = scores.slice(1).map((sentence) => {
    const origin = [0, 0, 0, 0];
    totals = sentence.map((score, to) => {
      let best = -Infinity;
      for (let from = 0; from <= to; from++) {
        const total = totals[from]! + weights[transitionAt(from, to)]!;
        if (total <= best) continue;
        best = total;
        origin[to] = from;
      }
      return best + score;
    });
    return origin;
  });
  const path = [totals.indexOf(Math.max(...totals))];
  for (const origin of origins.reverse()) path.push(origin[path.at(-1)!]!);
  return path.reverse();
}

/** The part of each sentence: its heading's, and the model's choice where that leaves several. */
export function assignRoles(
  weights: Weights,
  sentences: { text: string; heading: { parts: readonly Part[] } }[],
): Part[] {
  const roles: Part[] = [];
  while (roles.length < sentences.length) {
    const { heading } = sentences[roles.length]!;
    if (heading.parts.length === 1) {
      roles.push(heading.parts[0]!);
      continue;
    }
    const scores: number[][] = [];
    for (let i = roles.length; sentences[i]?.heading === heading; i++) {
      const all = scoreRoles(weights, roleFeatures(sentences[i]!.text, i, sentences.length));
      scores.push(
        all.map((score, role) => (heading.parts.includes(PARTS[role]!) ? score : -Infinity)),
      );
    }
    for (const role of bestPath(weights, scores)) roles.push(PARTS[role]!);
  }
  return roles;
}
