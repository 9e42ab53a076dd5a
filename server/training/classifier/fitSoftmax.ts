import {
  chances,
  WEIGHT_STEP,
  type FeatureGroup,
  type Weights,
} from '../../src/pipeline/classify/models/linearModel';
import { mix } from '../../src/pipeline/classify/text/splitWords';

export interface Example {
  features: FeatureGroup[];
  /** The outputs of which one is right; the index after the last output means "none of them". */
  allowed: number[];
  weight: number;
}

export interface Settings {
  outputs: number;
  epochs: number;
  rate: number;
  /** The share of an example's features that each pass hides, so that no one word carries a class. */
  dropout: number;
  /** A feature of fewer examples is not learnt. */
  leastExamples: number;
  /** A feature whose weights all stay below this is left out of the file. */
  leastWeight: number;
}

interface Row extends Omit<Example, 'features'> {
  places: Int32Array;
  values: Float32Array;
}

function valuesOf({ features }: Example): Map<number, number> {
  const values = new Map<number, number>();
  for (const { ids, value } of features)
    for (const id of ids) if (!values.has(id)) values.set(id, value);
  return values;
}

function toRows(examples: Example[], leastExamples: number): { ids: number[]; rows: Row[] } {
  const counts = new Map<number, number>();
  for (const example of examples)
    for (const id of valuesOf(example).keys()) counts.set(id, (counts.get(id) ?? 0) + 1);
  const ids = [...counts].flatMap(([id, count]) => (count >= leastExamples ? id : []));
  const placeOf = new Map(ids.map((id, place) => [id, place]));
  const rows = examples.map((example) => {
    const known = [...valuesOf(example)].filter(([id]) => placeOf.has(id));
    return {
      allowed: example.allowed,
      weight: example.weight,
      places: new Int32Array(known.map(([id]) => placeOf.get(id) as number)),
      values: new Float32Array(known.map(([, value]) => value)),
    };
  });
  return { ids, rows };
}

function descend(
  rows: Row[],
  size: number,
  { outputs, epochs, rate, dropout }: Settings,
): Float32Array {
  const weights = new Float32Array(size * outputs);
  const mean = new Float32Array(size * outputs);
  const averaged = Math.ceil(epochs / 2);
  let random = 1;
  for (let epoch = 0; epoch < epochs; epoch += 1) {
    const order = rows
      .map((row, at) => ({ row, key: mix(mix(epoch, at), at) }))
      .sort((one, other) => one.key - other.key);
    for (const { row } of order) {
      const values = row.values.map((value) => {
        random = (Math.imul(random, 1664525) + 1013904223) >>> 0;
        return random < dropout * 2 ** 32 ? 0 : value / (1 - dropout);
      });
      const scores = new Array<number>(outputs).fill(0);
      row.places.forEach((place, at) => {
        const value = values[at]!;
        if (value !== 0)
          for (let output = 0; output < outputs; output += 1)
            scores[output]! += weights[place * outputs + output]! * value;
      });
      const chance = chances(scores);
      const right = row.allowed.reduce((sum, output) => sum + chance[output]!, 1e-12);
      const step = (rate * row.weight) / Math.sqrt(1 + epoch);
      for (let output = 0; output < outputs; output += 1) {
        const pull = (row.allowed.includes(output) ? chance[output]! / right : 0) - chance[output]!;
        if (Math.abs(pull) < 1e-3) continue;
        for (let at = 0; at < values.length; at += 1)
          weights[row.places[at]! * outputs + output]! += step * pull * values[at]!;
      }
    }
    if (epoch >= epochs - averaged)
      weights.forEach((weight, at) => (mean[at]! += weight / averaged));
  }
  return mean;
}

/** Softmax regression by averaged stochastic descent. The same examples give the same weights. */
export function fitSoftmax(examples: Example[], settings: Settings): Weights {
  const { outputs, leastExamples, leastWeight } = settings;
  const { ids, rows } = toRows(examples, leastExamples);
  const weights = descend(rows, ids.length, settings);
  const kept = ids
    .map((id, place) => ({
      id,
      row: [...weights.subarray(place * outputs, (place + 1) * outputs)],
    }))
    .filter(({ row }) => row.some((weight) => Math.abs(weight) >= leastWeight));
  const steps = kept.flatMap(({ row }) =>
    row.map((weight) => Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_STEP)))),
  );
  return { outputs, ids: Int32Array.from(kept, ({ id }) => id), rows: Int8Array.from(steps) };
}
