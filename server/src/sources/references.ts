const RECENT_YEARS = 5;
const LONGEST_CITATION = 1500;

// What follows the journal's name: "2013 Aug;16", "(2021) 103:", "17, 661" or "36(4), 297".
const NUMBERS =
  /[.,]? \(?(?:19|20)\d\d\)?(?: [A-Z][a-z]{2}[\w -]{0,8})?(?:[;.]| \d+[(:]|$)|[.,]? \d{1,4}(?: ?\([\w -]{1,10}\))?[,:] ?[a-zA-Z]{0,4}\d/g;
const NAME_PART = /^[A-Z](?:[\p{L}&'’:, -]){0,70}$/u;
const ABBREVIATED_PART = /^[A-Z][\p{L}'’]*(?: (?:&|[A-Z][\p{L}'’]*)){0,2}$/u;

/** The journal and year of a reference in any of the usual styles, or null for a book or a site. */
export function readReference(citation: string): { name: string; year: number } | null {
  const text = citation.slice(0, LONGEST_CITATION).replace(/\s(?:doi|https?):.*/i, '');
  for (const { index } of text.matchAll(NUMBERS)) {
    const parts = text.slice(0, index).split(/[.?!)] +(?=[A-Z&])|\. *$/);
    const name = [parts.pop() ?? ''];
    // In "Title. Nat. Neurosci." the name's own full stops look like the title's.
    while (parts.length > 1 && ABBREVIATED_PART.test(parts.at(-1)!)) name.unshift(parts.pop()!);
    const year = /\((\d{4})[a-z]?\)/.exec(text) ?? /^\D*((?:19|20)\d\d)\b/.exec(text.slice(index));
    const isAuthors =
      /et al|, [A-Z]\b|\b[A-Z]{1,2}(?:,|$)/.test(name.at(-1)!) && !/ [JA]$/.test(name.at(-1)!);
    if (year && !isAuthors && NAME_PART.test(name.at(-1)!))
      return { name: name.join(' '), year: Number(year[1]) };
  }
  return null;
}

/** The journal of each reference that is from the five years up to `year`. */
export function recentJournals(references: readonly string[], year: number): string[] {
  return references.flatMap((reference) => {
    const cited = readReference(reference);
    return cited && cited.year >= year - RECENT_YEARS ? cited.name : [];
  });
}
