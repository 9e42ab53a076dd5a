import type { Journal } from '../../../src/types/api/catalog';
import { fold } from '../../../src/utils/text/fold';
import type { Context } from '../db/store';

const NEWEST_RECORDS = 20_000;
const MINOR_WORDS = new Set(['the', 'of', 'and', 'in', 'for', 'on', 's', 'de']);

interface CitedJournal {
  /** As the references most often spell it. */
  name: string;
  references: number;
  citingArticles: number;
}

interface CitationReport {
  citingArticles: number;
  /** Those of the five years before the citing article whose journal could be read. */
  recentReferences: number;
  toListedJournals: number;
  unlisted: CitedJournal[];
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
function countCitations(articles: string[][], journals: Journal[]): CitationReport {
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
  articles.forEach((names, article) => {
    for (const name of names) {
      const { spellings, citing } = tallyOf(name);
      spellings.set(name, (spellings.get(name) ?? 0) + 1);
      citing.push(article);
    }
  });
  const tallies = [...byInitials.values()].flat().filter(({ citing }) => citing.length > 0);
  const total = (some: Tally[]): number => some.reduce((sum, { citing }) => sum + citing.length, 0);
  return {
    citingArticles: articles.length,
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

/** Of the newest articles that came with references. */
export async function citationReport({ store, catalog }: Context): Promise<CitationReport> {
  const rows = await store.db
    .selectFrom('sourceRecords')
    .select('cites')
    .where('articleId', 'is not', null)
    .where('cites', '!=', '')
    .orderBy('articleId', 'desc')
    .limit(NEWEST_RECORDS)
    .execute();
  return countCitations(
    rows.map(({ cites }) => cites.split('\n')),
    (await catalog()).journals,
  );
}
