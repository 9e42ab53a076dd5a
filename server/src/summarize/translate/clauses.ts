const BREAK =
  /(?<=[;:]) |(?<=,) (?=(?:and|but|whereas|while|although|which|with|including|suggesting|indicating) )| (?=\([^()]*\p{L}[^()]*\)\.$)/gu;
const FEWEST_WORDS = 4;

export const countWords = (text: string): number => text.split(' ').length;

/** Cuts a sentence where its parts can be translated on their own, never inside brackets. */
export function splitClauses(sentence: string): string[] {
  const clauses: string[] = [];
  let from = 0;
  for (const { index } of sentence.matchAll(BREAK)) {
    const clause = sentence.slice(from, index);
    const isOpen = clause.split(/[([]/).length > clause.split(/[)\]]/).length;
    const rest = sentence.slice(index + 1);
    if (
      isOpen ||
      countWords(clause) < FEWEST_WORDS ||
      (countWords(rest) < FEWEST_WORDS && rest[0] !== '(')
    )
      continue;
    clauses.push(clause);
    from = index + 1;
  }
  return [...clauses, sentence.slice(from)];
}

/** Undoes the capital and the full stop with which a model makes a sentence of each clause. */
export function joinClauses(clauses: string[], translations: string[]): string {
  return translations
    .map((translation, i) => {
      const clause = clauses[i]!;
      const opened =
        i > 0 && /^\p{Ll}/u.test(clause)
          ? translation.replace(/^\p{Lu}(?=\p{Ll}| )/u, (first) => first.toLowerCase())
          : translation;
      const mark = /[.,;:]?$/;
      return /[?!"')\]]$/.test(clause) && !opened.endsWith('.')
        ? opened
        : opened.replace(mark, mark.exec(clause)![0]);
    })
    .join(' ');
}
