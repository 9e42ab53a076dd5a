/** A sparse vector: hashed features and the value of each. */
export interface Features {
  ids: ArrayLike<number>;
  values: ArrayLike<number>;
}

/** Mixes two numbers into one that stays a small integer, which needs no memory of its own. */
export function mix(left: number, right: number): number {
  const mixed = (Math.imul(left ^ (left >>> 13), 0x2c1b3c6d) + Math.imul(right, 0x297a2d39)) | 0;
  return (mixed ^ (mixed >>> 15)) & 0x3fffffff;
}

export function hashOf(text: string): number {
  let hash = 1;
  for (let at = 0; at < text.length; at += 1) hash = mix(hash, text.charCodeAt(at));
  return hash;
}

const SEEN_MASK = 0xffff;
const seen = new Uint8Array(SEEN_MASK + 1);

/**
 * Features that are present or not: each counts once, with the value of the first group that lists
 * it. Ids are told apart by their last 16 bits, so the weightiest groups should come first.
 */
export function presentFeatures(groups: { value: number; ids: number[] }[]): Features {
  const features = { ids: [] as number[], values: [] as number[] };
  for (const { ids, value } of groups) {
    for (const id of ids) {
      if (seen[id & SEEN_MASK]) continue;
      seen[id & SEEN_MASK] = 1;
      features.ids.push(id);
      features.values.push(value);
    }
  }
  for (const id of features.ids) seen[id & SEEN_MASK] = 0;
  return features;
}
