import {
  chances,
  WEIGHT_STEP,
  type FeatureGroup,
  type Weights,
} from '../../src/classify/models/linearModel';
import { mix } from '../../src/classify/text/hash';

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

/** One descent's weights depend on its order and dropout; the mean of several does so less. */
const RUNS = 4;

interface Row extends Omit<Example, 'features'> {
  places: Int32Array;
  values: Float32Array;
}

/** Each feature once, with the value of the first group that lists it, as the model reads them. */
function eachFeature({ features }: Example, visit: (id: number, value: number) => void): void {
  const seen = new Set<number>();
  for (const { ids, value } of features)
    for (const id of ids) if (seen.size < seen.add(id).size) visit(id, value);
}

function toRows(examples: Example[], leastExamples: number): { ids: number[]; rows: Row[] } {
  // Millions of word pairs occur once; a table of counts by hash spares a map of them.
  const counts = new Uint8ClampedArray(2 ** 26);
  for (const example of examples) eachFeature(example, (id) => (counts[id >>> 4]! += 1));
  const placeOf = new Map<number, number>();
  const rows = examples.map((example) => {
    const [places, values]: [number[], number[]] = [[], []];
    eachFeature(example, (id, value) => {
      if (counts[id >>> 4]! < leastExamples) return;
      if (!placeOf.has(id)) placeOf.set(id, placeOf.size);
      places.push(placeOf.get(id)!);
      values.push(value);
    });
    return {
      allowed: example.allowed,
      weight: example.weight,
      places: new Int32Array(places),
      values: new Float32Array(values),
    };
  });
  return { ids: [...placeOf.keys()], rows };
}

function descend(
  rows: Row[],
  size: number,
  { outputs, epochs, rate, dropout }: Settings,
  run: number,
): Float32Array {
  const weights = new Float32Array(size * outputs);
  const mean = new Float32Array(size * outputs);
  const averaged = Math.ceil(epochs / 2);
  const [starts, values] = [new Int32Array(size), new Float32Array(size)];
  let random = run + 1;
  for (let epoch = 0; epoch < epochs; epoch += 1) {
    const order = rows
      .map((row, at) => ({ row, key: mix(mix(run * epochs + epoch, at), at) }))
      .sort((one, other) => one.key - other.key);
    for (const { row } of order) {
      const scores = new Array<number>(outputs).fill(0);
      let shown = 0;
      for (let at = 0; at < row.places.length; at += 1) {
        random = (Math.imul(random, 1664525) + 1013904223) | 0;
        if (random >>> 16 < dropout * 2 ** 16) continue;
        const start = (starts[shown] = row.places[at]! * outputs);
        const value = (values[shown] = row.values[at]! / (1 - dropout));
        for (let output = 0; output < outputs; output += 1)
          scores[output]! += weights[start + output]! * value;
        shown += 1;
      }
      const chance = chances(scores);
      const right = row.allowed.reduce((sum, output) => sum + chance[output]!, 1e-12);
      const step = (rate * row.weight) / Math.sqrt(1 + epoch);
      for (let output = 0; output < outputs; output += 1) {
        const pull = (row.allowed.includes(output) ? chance[output]! / right : 0) - chance[output]!;
        if (Math.abs(pull) < 1e-3) continue;
        for (let at = 0; at < shown; at += 1)
          weights[starts[at]! + output]! += step * pull * values[at]!;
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
  const weights = new Float32Array(ids.length * outputs);
  for (let run = 0; run < RUNS; run += 1)
    descend(rows, ids.length, settings, run).forEach(
      (weight, at) => (weights[at]! += weight / RUNS),
    );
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
