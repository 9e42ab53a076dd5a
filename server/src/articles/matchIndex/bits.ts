/** A set of positions, 32 to a word. Positions past its end are absent. */
export type Bits = Int32Array;

export function emptyBits(size: number): Bits {
  return new Int32Array((size + 31) >>> 5);
}

export function hasBit(bits: Bits, position: number): boolean {
  return (((bits[position >>> 5] ?? 0) >>> position) & 1) === 1;
}

/** Sets a position, in a larger copy when `bits` is too short for it. */
export function withBit(bits: Bits, position: number): Bits {
  let target = bits;
  if (position >>> 5 >= bits.length) {
    target = emptyBits(Math.ceil(position * 1.5) + 1);
    target.set(bits);
  }
  target[position >>> 5]! |= 1 << position;
  return target;
}

export function clearBit(bits: Bits, position: number): void {
  bits[position >>> 5]! &= ~(1 << position);
}

function addAll(target: Bits, other: Bits): void {
  const words = Math.min(target.length, other.length);
  for (let word = 0; word < words; word += 1) target[word]! |= other[word]!;
}

/** The positions below `size` that are in any set. */
export function unite(sets: Bits[], size: number): Bits {
  const result = emptyBits(size);
  for (const other of sets) addAll(result, other);
  return result;
}

/** The positions of `bits` that `other` lacks. */
export function subtract(bits: Bits, other: Bits): Bits {
  const result = bits.slice();
  const words = Math.min(result.length, other.length);
  for (let word = 0; word < words; word += 1) result[word]! &= ~other[word]!;
  return result;
}

/** The positions below `size` that are in every set; null stands for a set of everything. */
export function intersect(sets: (Bits | null)[], size: number): Bits {
  const result = emptyBits(size).fill(-1);
  if (size & 31) result[result.length - 1] = ~(-1 << size);
  for (const other of sets) {
    if (!other) continue;
    const words = Math.min(result.length, other.length);
    for (let word = 0; word < words; word += 1) result[word]! &= other[word]!;
    result.fill(0, words);
  }
  return result;
}

function countInWord(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function countBits(bits: Bits): number {
  let count = 0;
  for (let word = 0; word < bits.length; word += 1) count += countInWord(bits[word]!);
  return count;
}

/** Counts what any set has in common with `bits`, looking only where `bits` holds something. */
export function overlapCounter(bits: Bits): (other: Bits) => number {
  const used: number[] = [];
  for (let word = 0; word < bits.length; word += 1) if (bits[word] !== 0) used.push(word);
  return (other) => {
    let count = 0;
    for (let i = 0; i < used.length && used[i]! < other.length; i += 1) {
      count += countInWord(bits[used[i]!]! & other[used[i]!]!);
    }
    return count;
  };
}

/** Visits the positions from `start` up to `end`, in order. */
export function forEachBit(
  bits: Bits,
  start: number,
  end: number,
  visit: (position: number) => void,
): void {
  for (let word = start >>> 5; word << 5 < end; word += 1) {
    for (let rest = bits[word] ?? 0; rest !== 0; rest &= rest - 1) {
      const position = (word << 5) + 31 - Math.clz32(rest & -rest);
      if (position >= start && position < end) visit(position);
    }
  }
}
