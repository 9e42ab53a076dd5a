import type { Features } from './features';
import { chances, type LinearModel } from './linearModel';

export interface Example {
  features: Features;
  /** The outputs of which one is right; the index after the last output means "none of them". */
  allowed: readonly number[];
  weight: number;
}

/** What an example allows of a model with one output. */
export const YES = [0] as const;
export const NO = [1] as const;

export interface Training {
  outputs: number;
  /** The model has two to this power slots. */
  bits: number;
  /** Few passes at a low rate keep the weights small, as a penalty on their size would. */
  epochs: number;
  rate: number;
  /** The share of an example's features that each pass hides, so that no one word carries a class. */
  dropout?: number;
  /** A feature of fewer examples is not learnt. */
  leastExamples?: number;
  /** One descent's weights depend on its order and dropout; the mean of several does so less. */
  runs?: number;
  /** A feature is learnt faster for being rare, by this power of its rarity. */
  rarity?: number;
}

/** Gives a row, and a pace of learning, to each slot that enough examples use. */
function assignRows(examples: Example[], { bits, leastExamples = 1, rarity = 0 }: Training) {
  const rowOf = new Int32Array(2 ** bits);
  const uses = new Uint32Array(rowOf.length);
  let rows = 1;
  let longest = 0;
  for (const { features } of examples) {
    longest = Math.max(longest, features.ids.length);
    for (let at = 0; at < features.ids.length; at += 1) {
      const slot = features.ids[at]! & (rowOf.length - 1);
      uses[slot]! += 1;
      if (uses[slot] === leastExamples) rowOf[slot] = rows++;
    }
  }
  const paces = new Float32Array(rows);
  rowOf.forEach((row, slot) => {
    if (row > 0) paces[row] = (Math.log(1 + examples.length / (uses[slot]! + 5)) / 4) ** rarity;
  });
  return { rowOf, paces, longest };
}

type Rows = ReturnType<typeof assignRows>;

/** Learns from one example at a time, by a step of the given size. */
function learner(weights: Float32Array, rows: Rows, training: Training, random: () => number) {
  const [{ rowOf, paces, longest }, { outputs, dropout = 0 }] = [rows, training];
  const [starts, shownValues] = [new Int32Array(longest), new Float32Array(longest)];
  return ({ features: { ids, values }, allowed, weight }: Example, step: number): void => {
    const sums = new Array<number>(outputs).fill(0);
    let shown = 0;
    for (let at = 0; at < ids.length; at += 1) {
      const start = rowOf[ids[at]! & (rowOf.length - 1)]! * outputs;
      if (start === 0 || (dropout > 0 && random() < dropout)) continue;
      const value = values[at]! / (1 - dropout);
      for (let output = 0; output < outputs; output += 1)
        sums[output]! += weights[start + output]! * value;
      starts[shown] = start;
      shownValues[shown++] = value * paces[start / outputs]!;
    }
    const chance = chances(sums);
    const right = allowed.reduce((sum, output) => sum + chance[output]!, 1e-12);
    for (let output = 0; output < outputs; output += 1) {
      const pull = (allowed.includes(output) ? chance[output]! / right : 0) - chance[output]!;
      if (Math.abs(pull) < 1e-3) continue;
      const change = step * weight * pull;
      for (let at = 0; at < shown; at += 1)
        weights[starts[at]! + output]! += change * shownValues[at]!;
    }
  };
}

function shuffle(items: Example[], random: () => number): void {
  for (let at = items.length - 1; at > 0; at -= 1) {
    const other = Math.floor(random() * (at + 1));
    [items[at], items[other]] = [items[other]!, items[at]!];
  }
}

/**
 * Softmax regression by stochastic descent, averaged over the later passes. The same examples give
 * the same weights. There is no intercept: give every example one constant feature for that.
 */
export function train(examples: Example[], training: Training): LinearModel {
  const { outputs, epochs, rate, runs = 1 } = training;
  const rows = assignRows(examples, training);
  const mean = new Float32Array(rows.paces.length * outputs);
  const weights = new Float32Array(mean.length);
  const averaged = Math.ceil(epochs / 2);
  let state = 1;
  const random = (): number =>
    ((state = (Math.imul(state, 1664525) + 1013904223) | 0) >>> 8) / 2 ** 24;
  const learn = learner(weights, rows, training, random);
  const order = [...examples];
  for (let run = 0; run < runs; run += 1) {
    weights.fill(0);
    for (let epoch = 0; epoch < epochs; epoch += 1) {
      shuffle(order, random);
      for (const example of order) learn(example, rate / Math.sqrt(1 + epoch));
      if (epoch < epochs - averaged) continue;
      for (let at = 0; at < mean.length; at += 1) mean[at]! += weights[at]! / (averaged * runs);
    }
  }
  return { outputs, rowOf: rows.rowOf, weights: mean };
}
