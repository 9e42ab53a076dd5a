// `Intl.Segmenter` splits "12% vs. 18%", misses "mRS" at a sentence's start, and is far slower.

/** Some publishers' headings lose their markup and their spaces: "in mice.MethodsWe". */
const GLUED =
  '(?:Background|Introduction|Objective|Purpose|Aim|Method|Result|Discussion|Conclusion)s?(?=[A-Z\\d])';
const GLUED_HEADING = new RegExp(`^${GLUED}`);
const STOP = new RegExp(
  String.raw`[.?!]["'”’)\]]?\s+|\n\s*|\.(?<=[\w)]{2}\.)(?=[A-Z][a-z]+[ :]|[A-Z]{6,}[ :]|${GLUED}|ClinicalT|©)`,
  'g',
);
/** Never ends a sentence. */
const ABBREVIATION =
  /(?:^|[\s([])(?:[vV]s|v|e\.\s?g|i\.\s?e|eg|ie|cf|viz|ca|approx|incl|resp|Dr|Drs|Prof|St|Mr|Mrs|Ms|Figs?|Refs?|Suppl|Vol|p|c)$/;
/** Ends one only before a capitalised word. */
const DOUBTFUL =
  /(?:\b(?:al|etc|[nN]os?|spp?|min|max|Inc|Ltd|Co|Corp|Jan|Feb|Aug|Sept?|Oct|Nov|Dec)|\.\p{L})$/u;
/** "U.S." is mostly followed by a name, and ends a sentence only before an `OPENER`. */
const INITIAL = /\.\p{Lu}$/u;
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
  const before = text.slice(Math.max(start, at - 8), at);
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
  const sentences: string[] = [];
  let start = 0;
  const cut = (end: number): void => {
    const sentence = text.slice(start, end).trim();
    const heading = GLUED_HEADING.exec(sentence)?.[0];
    if (heading) sentences.push(heading, sentence.slice(heading.length));
    else if (sentence) sentences.push(sentence);
    start = end;
  };
  STOP.lastIndex = 0;
  for (let stop = STOP.exec(text); stop; stop = STOP.exec(text)) {
    const next = STOP.lastIndex;
    if (stop[0].includes('\n') || endsSentence(text, start, stop.index, next)) cut(next);
  }
  cut(text.length);
  return sentences;
}
