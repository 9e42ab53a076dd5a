import { readFileSync, writeFileSync } from 'node:fs';
import { Refusal } from '../runtime/errors';
import type { Features } from './features';

/** A feature's last bits are its slot, and features that share a slot share their weights. */
export interface LinearModel {
  outputs: number;
  /** For each slot, of which there are a power of two, its row of `weights`; 0 for none. */
  rowOf: Int32Array;
  /** Rows of `outputs` weights. Row 0 is unused. */
  weights: Float32Array;
}

let rows = new Int32Array(0);

/** One score for each of the model's outputs. */
export function scores({ outputs, rowOf, weights }: LinearModel, features: Features): number[] {
  const { ids, values } = features;
  const mask = rowOf.length - 1;
  if (rows.length < ids.length) rows = new Int32Array(2 * ids.length);
  // In a loop of their own the look-ups wait for memory together.
  for (let at = 0; at < ids.length; at += 1) rows[at] = rowOf[ids[at]! & mask]!;
  const sums = new Array<number>(outputs).fill(0);
  for (let at = 0; at < ids.length; at += 1) {
    const start = rows[at]! * outputs;
    if (start === 0) continue;
    const value = values[at]!;
    for (let output = 0; output < outputs; output += 1)
      sums[output]! += weights[start + output]! * value;
  }
  return sums;
}

/** The chance of each output, and last that of none of them, whose score is 0. */
export function chances(outputScores: number[]): number[] {
  const top = Math.max(0, ...outputScores);
  const odds = [...outputScores, 0].map((score) => Math.exp(score - top));
  const total = odds.reduce((sum, one) => sum + one);
  return odds.map((one) => one / total);
}

/** The chance of the only output of a model that says yes or no. */
export function chanceOfYes(model: LinearModel, features: Features): number {
  return 1 / (1 + Math.exp(-scores(model, features)[0]!));
}

const FORMAT = 2;
const HEADER = 4;
const WEIGHT_STEP = 1 / 24;

/**
 * The file holds little-endian 32-bit numbers (format, outputs, slots, rows, and each row's slot),
 * then the rows, a byte for each weight. A row with no weight of `leastWeight` is left out.
 */
export function writeModel(path: string, model: LinearModel, leastWeight = WEIGHT_STEP): void {
  const { outputs, rowOf, weights } = model;
  const slots: number[] = [];
  const steps: number[] = [];
  rowOf.forEach((row, slot) => {
    const own = row > 0 && weights.subarray(row * outputs, (row + 1) * outputs);
    if (!own || own.every((weight) => Math.abs(weight) < leastWeight)) return;
    slots.push(slot);
    for (const weight of own)
      steps.push(Math.max(-127, Math.min(127, Math.round(weight / WEIGHT_STEP))));
  });
  const head = Int32Array.from([FORMAT, outputs, rowOf.length, slots.length, ...slots]);
  writeFileSync(path, Buffer.concat([new Uint8Array(head.buffer), Uint8Array.from(steps)]));
}

export function readModel(path: string): LinearModel {
  const { buffer, length } = new Uint8Array(readFileSync(path));
  const numbers = new Int32Array(buffer, 0, length >> 2);
  const [format, outputs = 0, slotCount = 0, rows = 0] = numbers;
  if (format !== FORMAT || length !== 4 * (HEADER + rows) + rows * outputs)
    throw new Refusal('invalid', `The model file ${path} is damaged or of another version`);
  const rowOf = new Int32Array(slotCount);
  for (let row = 0; row < rows; row += 1) rowOf[numbers[HEADER + row]!] = row + 1;
  const weights = new Float32Array((rows + 1) * outputs);
  weights.set(new Int8Array(buffer, 4 * (HEADER + rows)), outputs);
  for (let at = 0; at < weights.length; at += 1) weights[at]! *= WEIGHT_STEP;
  return { outputs, rowOf, weights };
}
