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

/** The ids in a table with open addressing: a slot holds an id and its row, or -1 when free. */
function slotsOf(ids: Int32Array): { slots: Int32Array; mask: number } {
  const mask = 2 ** Math.ceil(Math.log2(2 * ids.length + 2) + 1) - 2;
  const slots = new Int32Array(mask + 2).fill(-1);
  ids.forEach((id, row) => {
    let slot = id & mask;
    while (slots[slot] !== -1) slot = (slot + 2) & mask;
    slots[slot] = id;
    slots[slot + 1] = row;
  });
  return { slots, mask: mask | 0 };
}

export function linearModel({ outputs, ids, rows }: Weights): LinearModel {
  const { slots, mask } = slotsOf(ids);
  const lastUse = new Int32Array(ids.length);
  const sums = new Int32Array(outputs);
  let use = 0;

  function sum(features: number[]): void {
    sums.fill(0);
    for (let index = 0; index < features.length; index += 1) {
      const id = features[index] as number;
      let slot = id & mask;
      while (slots[slot] !== id && slots[slot] !== -1) slot = (slot + 2) & mask;
      const row = slots[slot + 1] as number;
      if (row < 0 || lastUse[row] === use) continue;
      lastUse[row] = use;
      for (let output = 0; output < outputs; output += 1) {
        (sums[output] as number) += rows[row * outputs + output] as number;
      }
    }
  }

  return (features) => {
    const scores = new Array<number>(outputs).fill(0);
    use = (use + 1) | 0;
    for (const group of features) {
      sum(group.ids);
      for (let output = 0; output < outputs; output += 1) {
        (scores[output] as number) += (sums[output] as number) * group.value * WEIGHT_STEP;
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
