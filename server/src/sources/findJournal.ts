import { formatIssn, nlmIdSchema } from '../../../src/types/api/admin/identifiers';
import { fold } from '../../../src/utils/text/fold';
import type { Config } from '../runtime/config';
import { Refusal } from '../runtime/errors';
import { createEutils } from './pubmed/eutils';
import type { SourceRecord } from './sourceRecord';

const RECORDS_TO_LOOK_AT = 100;
const TITLES_TO_SHOW = 5;

export interface FoundJournal {
  nlmId: string;
  title: string;
  abbreviation: string;
  /** Those on its recent records, and the one asked for. A record names at most two. */
  issns: string[];
  recentTitles: string[];
}

/** `[ta]` takes no brackets, and a quote or a star would be read as syntax. */
const plainName = (name: string): string => name.replace(/[^\p{L}\p{N}]+/gu, ' ').trim();
const sameName = (a: string, b: string): boolean => fold(plainName(a)) === fold(plainName(b));

function journalsOf(records: SourceRecord[], issn: string | undefined): FoundJournal[] {
  const newestFirst = records.toSorted((a, b) => b.pubDate.localeCompare(a.pubDate));
  const journals = new Map<string, FoundJournal>();
  for (const { journal, title, notice } of newestFirst) {
    if (!journal.nlmId) continue;
    const found = journals.get(journal.nlmId) ?? {
      nlmId: journal.nlmId,
      title: journal.title,
      abbreviation: journal.abbreviation ?? journal.title,
      issns: issn ? [issn] : [],
      recentTitles: [],
    };
    found.issns = [...new Set([...found.issns, ...journal.issns])];
    if (!notice && found.recentTitles.length < TITLES_TO_SHOW) found.recentTitles.push(title);
    journals.set(journal.nlmId, found);
  }
  return [...journals.values()];
}

/**
 * The journal that PubMed knows under an ISSN, an NLM id, or an abbreviation or title. Refuses
 * with `notFound` for none, `conflict` for several, and `unavailable` when PubMed fails.
 */
export async function findJournal(
  config: Config,
  given: string,
  signal?: AbortSignal,
): Promise<FoundJournal> {
  const text = given.trim();
  const issn = formatIssn(text) ?? undefined;
  const nlmId = issn ? undefined : nlmIdSchema.safeParse(text).data;
  const name = plainName(text);
  if (!name || name.length > 300)
    throw new Refusal('invalid', 'Give an ISSN, an NLM id or a PubMed abbreviation');

  const eutils = createEutils(config, signal);
  const term = nlmId ? `${nlmId}[jid]` : `"${issn ?? name}"[ta]`;
  const { ids, dropped } = await eutils.search(term, 0, RECORDS_TO_LOOK_AT);
  // Hits beside a dropped term belong to some other query.
  if (dropped.length > 0) throw new Refusal('notFound', `PubMed knows no journal "${text}"`);
  const records = ids.length > 0 ? (await eutils.fetch(ids)).records : [];
  const found = journalsOf(records, issn).filter((journal) => !nlmId || journal.nlmId === nlmId);

  const abbreviated = found.filter((journal) => sameName(journal.abbreviation, text));
  const candidates = abbreviated.length > 0 ? abbreviated : found;
  const [first, second] = candidates;
  if (!first) throw new Refusal('notFound', `PubMed has no articles of a journal "${text}"`);
  if (!second) return first;
  const list = candidates.slice(0, 10).map((one) => `${one.abbreviation} (${one.nlmId})`);
  throw new Refusal(
    'conflict',
    `"${text}" fits several journals in PubMed: ${list.join(', ')}. Give the NLM id of one`,
  );
}
