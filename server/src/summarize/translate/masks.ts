/** A stretch of a sentence that the model does not get to see, and what the reader gets for it. */
export interface Mask {
  start: number;
  end: number;
  text: string;
  /** What stands in for it. Models copy plain numbers and short codes, but no special tags. */
  standIn: 'number' | 'code';
}

export interface Masked {
  text: string;
  /** Puts the hidden text back; null when a stand-in was lost or repeated. */
  restore(translated: string): string | null;
}

/** Characters that a model's vocabulary may lack, and that have a plain twin. */
const plain = (text: string): string =>
  text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[‐‑‒–—]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/** Of masks that overlap, the one that starts first stays, and then the longer. */
function apart(masks: Mask[]): Mask[] {
  let end = 0;
  return masks
    .toSorted((a, b) => a.start - b.start || b.end - a.end)
    .filter((mask) => mask.start >= end && (end = mask.end));
}

/** Each `round` uses other stand-ins, since greedy decoding repeats itself on the same input. */
export function applyMasks(sentence: string, masks: Mask[], round: number): Masked {
  const hidden = new Map<string, string>();
  const counts = { number: 7 * round, code: round };
  const fresh = (kind: Mask['standIn']): string => {
    for (;;) {
      const count = ++counts[kind];
      // Three digits, which no language writes in words or with a separator, until they run out.
      const standIn =
        kind === 'code'
          ? `X${count}`
          : String(count < 880 ? 113 + ((count * 207) % 881) : 1000 + count);
      if (!standIn.endsWith('0') && !sentence.toUpperCase().includes(standIn)) return standIn;
    }
  };

  let [text, from] = ['', 0];
  for (const mask of apart(masks)) {
    const standIn = fresh(mask.standIn);
    hidden.set(standIn, mask.text);
    text += sentence.slice(from, mask.start);
    text += (/[\p{L}\d]$/u.test(text.slice(-1)) ? ' ' : '') + standIn;
    from = mask.end;
    if (/[\p{L}\d]/u.test(sentence.charAt(from))) text += ' ';
  }

  return {
    text: plain(text + sentence.slice(from)),
    restore(translated) {
      const seen: string[] = [];
      const restored = translated.replace(/x?\d+/gi, (token) => {
        const original = hidden.get(token.toUpperCase());
        if (original !== undefined) seen.push(token.toUpperCase());
        return original ?? token;
      });
      return seen.length === hidden.size && new Set(seen).size === hidden.size ? restored : null;
    },
  };
}
