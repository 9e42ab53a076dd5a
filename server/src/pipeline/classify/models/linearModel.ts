import { Refusal } from '../../../runtime/refusal';

/** Hashed features that share one value. A feature counts once, however often it is listed. */
export interface FeatureGroup {
  value: number;
  ids: number[];
}

/** One score for each of the model's outputs. */
export type LinearModel = (features: FeatureGroup[]) => number[];

export interface Weights {
  outputs: number;
  ids: Int32Array;
  /** A row of `outputs` weights for each id, in steps of `WEIGHT_STEP`. */
  rows: Int8Array;
}

export const WEIGHT_STEP = 1 / 24;
const FORMAT = 1;
const HEADER = 3;

/** Little-endian 32-bit format, outputs, row count and ids, then the rows. */
export function encodeWeights({ outputs, ids, rows }: Weights): Buffer {
  const head = Int32Array.from([FORMAT, outputs, ids.length, ...ids]);
  return Buffer.concat([new Uint8Array(head.buffer), new Uint8Array(rows.buffer)]);
}

export function decodeWeights(file: Uint8Array): Weights {
  const { buffer } = new Uint8Array(file);
  const [format, outputs = 0, count = 0] = new Int32Array(
    buffer,
    0,
    Math.min(HEADER, file.length >> 2),
  );
  if (format !== FORMAT || file.length !== 4 * (HEADER + count) + count * outputs) {
    throw new Refusal('invalid', 'A model file of the classifier is damaged or of another version');
  }
  return {
    outputs,
    ids: new Int32Array(buffer, 4 * HEADER, count),
    rows: new Int8Array(buffer, 4 * (HEADER + count)),
  };
}

export function linearModel({ outputs, ids, rows }: Weights): LinearModel {
  const rowOf = new Map<number, number>();
  ids.forEach((id, row) => rowOf.set(id, row));
  const lastUse = new Float64Array(ids.length);
  const sums = new Int32Array(outputs);
  let use = 0;
  return (features) => {
    const scores = new Array<number>(outputs).fill(0);
    use += 1;
    for (const group of features) {
      sums.fill(0);
      for (const id of group.ids) {
        const row = rowOf.get(id);
        if (row === undefined || lastUse[row] === use) continue;
        lastUse[row] = use;
        for (let output = 0, at = row * outputs; output < outputs; output += 1, at += 1) {
          sums[output] = (sums[output] as number) + (rows[at] as number);
        }
      }
      for (let output = 0; output < outputs; output += 1) {
        scores[output] =
          (scores[output] as number) + (sums[output] as number) * group.value * WEIGHT_STEP;
      }
    }
    return scores;
  };
}

/** The chance of each output, and last that of none of them, whose score is 0. */
export function chances(scores: number[]): number[] {
  const top = Math.max(0, ...scores);
  const odds = [...scores, 0].map((score) => Math.exp(score - top));
  const total = odds.reduce((sum, odd) => sum + odd);
  return odds.map((odd) => odd / total);
}
