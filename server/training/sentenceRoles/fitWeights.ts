import { roleFeatures } from '../../src/summarize/english/roleFeatures';
import {
  bestPath,
  ROLES,
  scoreRoles,
  transitionAt,
  WEIGHT_COUNT,
} from '../../src/summarize/english/roleModel';
import { PARTS } from '../../src/summarize/summarizer';
import type { Example } from './readCorpus';

const EPOCHS = 20;
/** By how much the right role must win before a sentence stops teaching. */
const MARGIN = 600;
/** A prime stride visits the abstracts in a mixed but fixed order. */
const STRIDE = 104_729;

/** An averaged structured perceptron with a margin, rounded to bytes. */
export function fitWeights(abstracts: Example[][]): Int8Array {
  const examples = abstracts
    .map((sentences) => ({
      rows: sentences.map(({ text }, i) => roleFeatures(text, i, sentences.length).slice()),
      roles: sentences.map(({ role }) => PARTS.indexOf(role)),
    }))
    .filter(({ roles }) => roles.every((role, i) => role >= (roles[i - 1] ?? 0)));
  const weights = new Float32Array(WEIGHT_COUNT);
  const lateness = new Float64Array(WEIGHT_COUNT);
  const steps = EPOCHS * examples.length;

  for (let step = 0; step < steps; step++) {
    const { rows, roles } = examples[(step * STRIDE) % examples.length]!;
    const nudge = (at: number, by: number): void => {
      weights[at]! += by;
      lateness[at]! += by * step;
    };
    const scores = rows.map((sentence, i) =>
      scoreRoles(weights, sentence).map((score, role) => score + (role === roles[i] ? 0 : MARGIN)),
    );
    bestPath(weights, scores).forEach((guess, i, path) => {
      nudge(transitionAt(roles[i - 1] ?? ROLES, roles[i]!), 1);
      nudge(transitionAt(path[i - 1] ?? ROLES, guess), -1);
      if (guess === roles[i]) return;
      for (const row of rows[i]!) {
        nudge(row * ROLES + roles[i]!, 1);
        nudge(row * ROLES + guess, -1);
      }
    });
  }

  const averaged = weights.map((weight, at) => weight - lateness[at]! / steps);
  const largest = averaged.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0);
  return Int8Array.from(averaged, (weight) => Math.round((127 * weight) / largest));
}
