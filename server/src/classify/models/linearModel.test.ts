import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeWeights, encodeWeights, linearModel, WEIGHT_STEP } from './linearModel';

const id = fc.oneof(
  fc.nat(40),
  fc.nat(8).map((n) => n << 24),
  fc.nat(2 ** 30 - 1),
);
const weight = fc.integer({ min: -127, max: 127 });
const rows = fc.uniqueArray(fc.tuple(id, weight, weight), {
  selector: ([key]) => key,
  maxLength: 40,
});

const fileOf = (table) =>
  encodeWeights({
    outputs: 2,
    ids: Int32Array.from(table, ([key]) => key),
    rows: Int8Array.from(table.flatMap((row) => row.slice(1))),
  });

it('scores a stored model as the plain sum over the distinct features', () => {
  fc.assert(
    fc.property(rows, fc.array(id, { maxLength: 60 }), (table, ids) => {
      const scores = linearModel(decodeWeights(fileOf(table)))([{ value: 2, ids }]);
      const present = table.filter(([key]) => ids.includes(key));
      scores.forEach((score, output) => {
        expect(score).toBeCloseTo(
          present.reduce((sum, row) => sum + 2 * WEIGHT_STEP * row[output + 1], 0),
        );
      });
    }),
  );
});

it.each([0, 5, 17])('refuses a file that is cut off after %i bytes', (length) => {
  expect(() => decodeWeights(fileOf([[1, 2, 3]]).subarray(0, length))).toThrow(/damaged/);
});
