import { Refusal } from '../../runtime/refusal';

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

/**
 * A hash table with open addressing, in which a slot holds an id, the call that last used it and
 * its weights side by side. Most of a look-up's time is the wait for memory, and this waits once.
 */
interface Table {
  outputs: number;
  /** Whether any id ends in these bits; small enough to stay in the cache. */
  sieve: Uint8Array;
  slotCount: number;
  /** In 32-bit numbers. */
  slotSize: number;
  numbers: Int32Array;
  bytes: Int8Array;
}

enum Layout {
  Free = -1,
  LastUse = 1,
  WeightsAt = 8,
  SieveMask = 0x7fff,
}

function tableOf({ outputs, ids, rows }: Weights): Table {
  const slotCount = (2 ** Math.ceil(Math.log2(1.5 * ids.length + 1))) | 0;
  const slotSize = 2 + Math.ceil(outputs / 4);
  const numbers = new Int32Array(slotCount * slotSize).fill(Layout.Free);
  const bytes = new Int8Array(numbers.buffer);
  const sieve = new Uint8Array(Layout.SieveMask + 1);
  for (let row = 0; row < ids.length; row += 1) {
    const id = ids[row] as number;
    let slot = id & (slotCount - 1);
    while (numbers[slot * slotSize] !== Layout.Free) slot = (slot + 1) & (slotCount - 1);
    numbers[slot * slotSize] = id;
    for (let output = 0; output < outputs; output += 1)
      bytes[4 * slot * slotSize + Layout.WeightsAt + output] = rows[
        row * outputs + output
      ] as number;
    (sieve[(id >> 3) & Layout.SieveMask] as number) |= 1 << (id & 7);
  }
  return { outputs, sieve, slotCount, slotSize, numbers, bytes };
}

function addWeights(table: Table, ids: number[], use: number, sums: Int32Array): void {
  const { outputs, sieve, slotCount, slotSize, numbers, bytes } = table;
  for (let index = 0; index < ids.length; index += 1) {
    const id = ids[index] as number;
    if (((sieve[(id >> 3) & Layout.SieveMask] as number) & (1 << (id & 7))) === 0) continue;
    let slot = id & (slotCount - 1);
    let at = slot * slotSize;
    while (numbers[at] !== id && numbers[at] !== Layout.Free) {
      slot = (slot + 1) & (slotCount - 1);
      at = slot * slotSize;
    }
    if (numbers[at] !== id || numbers[at + Layout.LastUse] === use) continue;
    numbers[at + Layout.LastUse] = use;
    const weights = 4 * at + Layout.WeightsAt;
    for (let output = 0; output < outputs; output += 1)
      (sums[output] as number) += bytes[weights + output] as number;
  }
}

export function linearModel(weights: Weights): LinearModel {
  const table = tableOf(weights);
  const sums = new Int32Array(table.outputs);
  let use = 0;
  return (features) => {
    const scores = new Array<number>(table.outputs).fill(0);
    use = (use + 1) & 0x3fffffff;
    for (const { ids, value } of features) {
      addWeights(table, ids, use, sums);
      for (let output = 0; output < sums.length; output += 1) {
        (scores[output] as number) += (sums[output] as number) * value * WEIGHT_STEP;
        sums[output] = 0;
      }
    }
    return scores;
  };
}

/** The chance of each output, and last that of none of them, whose score is 0. */
export function chances(scores: number[]): Float64Array {
  const odds = new Float64Array(scores.length + 1);
  const top = Math.max(0, ...scores);
  let total = 0;
  for (let at = 0; at < odds.length; at += 1) {
    total += odds[at] = Math.exp((at < scores.length ? (scores[at] as number) : 0) - top);
  }
  for (let at = 0; at < odds.length; at += 1) (odds[at] as number) /= total;
  return odds;
}

/** The same for a model with one output. */
export function chanceOfYes(scores: number[]): number {
  return 1 / (1 + Math.exp(-(scores[0] as number)));
}
