import type { Journal } from '../../../src/types/api/catalog';
import { fold } from '../../../src/utils/text/fold';

const RECENT_YEARS = 5;
const LONGEST_CITATION = 1500;
const MINOR_WORDS = new Set(['the', 'of', 'and', 'in', 'for', 'on', 's', 'de']);

// What follows the journal's name: "2013 Aug;16", "(2021) 103:", "17, 661" or "36(4), 297".
const NUMBERS =
  /[.,]? \(?(?:19|20)\d\d\)?(?: [A-Z][a-z]{2}[\w -]{0,8})?(?:[;.]| \d+[(:]|$)|[.,]? \d{1,4}(?: ?\([\w -]{1,10}\))?[,:] ?[a-zA-Z]{0,4}\d/g;
const NAME_PART = /^[A-Z](?:[\p{L}&'’:, -]){0,70}$/u;
const ABBREVIATED_PART = /^[A-Z][\p{L}'’]*(?: (?:&|[A-Z][\p{L}'’]*)){0,2}$/u;

export interface CitingArticle {
  year: number;
  citations: string[];
}

export interface CitedJournal {
  /** As the references most often spell it. */
  name: string;
  references: number;
  citingArticles: number;
}

export interface CitationReport {
  citingArticles: number;
  /** Those of the five years before the citing article whose journal could be read. */
  recentReferences: number;
  toListedJournals: number;
  unlisted: CitedJournal[];
}

/** The journal and year of a reference in any of the usual styles, or null for a book or a site. */
export function readCitation(citation: string): { name: string; year: number } | null {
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

function wordsOf(name: string): string[] {
  const words = fold(name.replace(/ [:(].*| U\.? ?S\.? ?A$/, '')).match(/[a-z]+/g) ?? [];
  return words.filter((word) => !MINOR_WORDS.has(word));
}

/** "Ann Neurol" is "Annals of Neurology", but a title of one word is never abbreviated. */
function sameJournal(one: string[], other: string[]): boolean {
  if (one.length === 1) return one[0] === other[0];
  return one.every((word, at) => word.startsWith(other[at]!) || other[at]!.startsWith(word));
}

/** Which journals the articles' recent references are to, the unlisted ones most cited first. */
export function countCitations(articles: CitingArticle[], journals: Journal[]): CitationReport {
  type Tally = {
    words: string[];
    listed: boolean;
    spellings: Map<string, number>;
    citing: number[];
  };
  const byInitials = new Map<string, Tally[]>();
  const tallyOf = (name: string, listed = false): Tally => {
    const words = wordsOf(name);
    const initials = words.map((word) => word[0]).join('');
    const tallies = byInitials.get(initials) ?? [];
    const known = tallies.find((tally) => sameJournal(tally.words, words));
    const tally = known ?? { words, listed, spellings: new Map(), citing: [] };
    if (!known) byInitials.set(initials, [...tallies, tally]);
    return tally;
  };
  for (const { title, abbreviation, shortNames } of journals.filter(({ active }) => active)) {
    for (const name of [title, abbreviation, ...shortNames]) tallyOf(name, true);
  }
  articles.forEach(({ year, citations }, article) => {
    for (const cited of citations.map(readCitation)) {
      if (!cited || cited.year < year - RECENT_YEARS) continue;
      const { spellings, citing } = tallyOf(cited.name);
      spellings.set(cited.name, (spellings.get(cited.name) ?? 0) + 1);
      citing.push(article);
    }
  });
  const tallies = [...byInitials.values()].flat().filter(({ citing }) => citing.length > 0);
  const total = (some: Tally[]): number => some.reduce((sum, { citing }) => sum + citing.length, 0);
  return {
    citingArticles: articles.filter(({ citations }) => citations.length > 0).length,
    recentReferences: total(tallies),
    toListedJournals: total(tallies.filter(({ listed }) => listed)),
    unlisted: tallies
      .filter(({ listed }) => !listed)
      .map(({ spellings, citing }) => ({
        name: [...spellings].sort((a, b) => b[1] - a[1])[0]![0],
        references: citing.length,
        citingArticles: new Set(citing).size,
      }))
      .sort((a, b) => b.references - a.references),
  };
}
