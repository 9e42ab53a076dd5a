// `Intl.Segmenter` splits "12% vs. 18%", misses "mRS" at a sentence's start, and is far slower.

/** Some records have lost the space after a full stop: "in mice.MethodsWe". */
const STOP =
  /[.?!]["'”’)\]]?\s+|\n\s*|\.(?<=[\w)]{2}\.)(?=[A-Z][a-z]+[ :,-]|[A-Z][a-z]{4,}[A-Z\d]|[A-Z]{6,}[ :]|©)/g;
/** Never ends a sentence. */
const ABBREVIATION =
  /(?:^|[\s([])(?:[vV]s|v|e\.\s?g|i\.\s?e|eg|ie|cf|viz|ca|approx|incl|resp|Dr|Drs|Prof|St|Mr|Mrs|Ms|Figs?|Refs?|Suppl|Vol|p|c)$/;
/** Ends one only before a capitalised word. */
const DOUBTFUL =
  /(?:\b(?:al|etc|[nN]os?|spp?|min|max|Inc|Ltd|Co|Corp|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)|\.\p{L})$/u;
/** "U.S." and "Michael J." are mostly followed by a name, and end a sentence only before an `OPENER`. */
const INITIAL = /(?:\.|(?<!\p{L})(?!Group|Arm)\p{Lu}\p{Ll}+ )\p{Lu}$/u;
const OPENER = /^(?:The|This|These|We|In|A|An|It|Our|However|There|Here|To|Of|For|All|Patients)\b/;
const CAPITALISED = /^\p{Lu}(?:\p{Ll}|\s)/u;
/** A capital, a digit, or a name such as "mRS", "p-tau217" and "α-synuclein". */
const START =
  /^["'“‘([¿¡]?(?:[\p{Lu}\d\p{Script=Greek}⁰¹²³⁴-⁹©]|\p{Ll}{1,5}(?:[\p{Lu}\d]|-[\p{Lu}\d])|\p{Ll}-)/u;

function isInsideBrackets(text: string, at: number): boolean {
  const after = text.slice(at, at + 200);
  const close = after.indexOf(')');
  if (close < 0 || after.slice(0, close).includes('(')) return false;
  return /\([^()]*$/.test(text.slice(Math.max(0, at - 200), at));
}

function endsSentence(text: string, start: number, at: number, next: number): boolean {
  const after = text.slice(next, next + 10);
  if (!START.test(after) || isInsideBrackets(text, next)) return false;
  if (text[at] !== '.') return true;
  const before = text.slice(Math.max(start, at - 12), at);
  // The number of a list's item, as in "1. Stop the drug."
  if (at - start <= 2 && /^\d+$/.test(before)) return false;
  // Older records break decimals, as in "2. 5 mg", and half a number must never end a summary.
  if (/\d$/.test(before) && /^\d/.test(after)) return false;
  if (ABBREVIATION.test(before)) return false;
  if (INITIAL.test(before)) return OPENER.test(after);
  return !DOUBTFUL.test(before) || CAPITALISED.test(after);
}

/** The sentences of scientific prose, unchanged but for the space around them. */
export function splitSentences(text: string): string[] {
  const starts = [0];
  for (const { 0: stop, index } of text.matchAll(STOP)) {
    const next = index + stop.length;
    if (stop.includes('\n') || endsSentence(text, starts.at(-1)!, index, next)) starts.push(next);
  }
  return starts.map((start, i) => text.slice(start, starts[i + 1]).trim()).filter(Boolean);
}
