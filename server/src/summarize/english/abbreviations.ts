const IN_BRACKETS = /(?<=\S )[([]([\p{L}\d][\p{L}\d/+‐-]{1,11})[)\];,]/gu;

/** At a word's start, though not that of "at" in "age at onset". */
const canBegin = (text: string, at: number): boolean =>
  !/[\p{L}\d]/u.test(text[at - 1] ?? '') && !/^(?:and|at|for|of|the|to) /.test(text.slice(at));

/**
 * The fewest last words of `before` that hold the abbreviation's letters in order, with the first
 * at a word's start (Schwartz and Hearst, 2003).
 */
function longForm(short: string, before: string): string | null {
  const letters = short.toLowerCase().match(/[\p{L}\d]/gu) ?? [];
  const words = before
    .split(/[.,;:()] /)
    .at(-1)!
    .split(' ');
  const text = words.slice(-Math.min(letters.length + 5, 2 * letters.length)).join(' ');
  const lower = text.toLowerCase();
  let at = text.length;
  for (let i = letters.length - 1; i >= 0; i--) {
    do at = at > 0 ? lower.lastIndexOf(letters[i]!, at - 1) : -1;
    while (i === 0 && at >= 0 && !canBegin(lower, at));
    if (at < 0) return null;
  }
  return text.slice(text.lastIndexOf(' ', at) + 1);
}

/** An abbreviation such as DM, for myotonic dystrophy, has no `long` form that can be told. */
function definitions(text: string): { short: string; long: string | null }[] {
  return [...text.matchAll(IN_BRACKETS)].flatMap(({ 1: short, index }) => {
    const long = longForm(short!, text.slice(Math.max(0, index - 200), index - 1));
    if (long && long.length > short!.length && /\p{Lu}/u.test(short!))
      return { short: short!, long };
    return /\p{Lu}.*\p{Lu}/u.test(short!) ? { short: short!, long: null } : [];
  });
}

const singular = (short: string): string => short.replace(/(?<=\p{Lu})s$/u, '');

/** As a word, or in the plural. A pattern made for each abbreviation is slow to compile. */
function uses(text: string, short: string): boolean {
  const parts = text.split(short);
  return parts.some(
    (after, at) =>
      at > 0 && !/[\p{L}\d]/u.test(parts[at - 1]!.slice(-1)) && /^s?(?!\p{Ll})/u.test(after),
  );
}

/** Gives for a sentence the abbreviations that it defines, and that `kept` uses without doing so. */
export function lostAbbreviations(
  kept: string,
): (sentence: string) => ReturnType<typeof definitions> {
  const known = new Set(definitions(kept).map(({ short }) => singular(short)));
  return (sentence) =>
    definitions(sentence).filter(({ short }) => {
      const stem = singular(short);
      return !known.has(stem) && uses(kept, stem) && known.add(stem);
    });
}
