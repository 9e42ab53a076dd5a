import { isDeepStrictEqual } from 'node:util';
import { isValues } from '../differences';

interface Versions {
  stored: unknown;
  /** What the previous seed said, if it knew the entry. */
  base: unknown;
  seeded: unknown;
}

/**
 * The seed's value, except where a curator has set one. A list that both changed keeps the
 * curator's items and gains those that are new in the seed. `onKept` hears of each change in the
 * seed that had to give way.
 */
export function mergeValues(
  { stored, base, seeded }: Versions,
  curated: string[],
  onKept: (path: string) => void,
  path = '',
): unknown {
  if (!curated.some((set) => path === '' || set === path || set.startsWith(`${path}.`)))
    return seeded;
  if (isValues(stored) && isValues(seeded)) {
    return Object.fromEntries(
      Object.keys(seeded).map((key) => {
        const versions = {
          stored: stored[key],
          base: isValues(base) ? base[key] : undefined,
          seeded: seeded[key],
        };
        return [key, mergeValues(versions, curated, onKept, path ? `${path}.${key}` : key)];
      }),
    );
  }
  if (Array.isArray(stored) && Array.isArray(seeded)) {
    const known = new Set([...stored, ...(Array.isArray(base) ? base : [])]);
    return [...stored, ...seeded.filter((item) => !known.has(item))];
  }
  if (!isDeepStrictEqual(seeded, base) && !isDeepStrictEqual(seeded, stored)) onKept(path);
  return stored;
}
