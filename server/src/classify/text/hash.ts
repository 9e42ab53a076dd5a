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
