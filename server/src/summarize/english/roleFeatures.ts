/** Features are hashed into this many rows of weights. */
export const FEATURE_ROWS = 1 << 17;

/** The rest of a longer sentence adds time and no accuracy. */
const LONGEST_READ = 600;
const [NUMBER, OPENING, POSITION, FROM_START, FROM_END, LENGTH] = [1, 2, 3, 4, 5, 6];

const mix = (a: number, b: number): number => Math.imul(a ^ (a >>> 15), 0x9e3779b1) + b;
const row = (a: number, b: number): number => Math.imul(mix(a, b), 0x85ebca6b) >>> 15;

/** Reused between calls: this runs for every sentence of an import. */
const rows = new Int32Array(2 * LONGEST_READ + 16);

/**
 * The rows for a sentence's words, word pairs, opening and place in the abstract. The result is
 * valid until the next call. A change here needs new weights.
 */
export function roleFeatures(text: string, index: number, count: number): Int32Array {
  let [size, word, previous, words] = [0, 0, OPENING, 0];
  const add = (token: number): void => {
    if (token === NUMBER && previous === NUMBER) return;
    rows[size++] = row(0, token);
    rows[size++] = row(previous, token);
    if (++words === 2) rows[size++] = row(mix(OPENING, previous), token);
    previous = token;
  };
  const end = Math.min(text.length, LONGEST_READ);
  for (let at = 0; at <= end; at++) {
    const code = at < end ? text.charCodeAt(at) : 32;
    const lower = code | 32;
    if (lower >= 97 && lower <= 122) {
      word = Math.imul(word ^ lower, 0x01000193);
      continue;
    }
    if (word !== 0) add(word);
    word = 0;
    if (code >= 48 && code <= 57) add(NUMBER);
    // % < = > ? ±
    else if (code === 37 || (code >= 60 && code <= 63) || code === 177) add(code);
  }
  rows[size++] = row(POSITION, Math.floor((10 * index) / count));
  rows[size++] = row(FROM_START, Math.min(index, 6));
  rows[size++] = row(FROM_END, Math.min(count - index, 6));
  rows[size++] = row(LENGTH, Math.min(words >> 3, 6));
  return rows.subarray(0, size);
}
