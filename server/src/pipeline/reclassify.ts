import { chunksOf } from '../db/bulk';
import type { Context } from '../db/store';
import type { TagColumns } from '../db/tables/articles';
import { fromJson } from '../db/tables/columns';
import { currentRules } from './currentRules';
import type { RecordIds } from './merge/publications';
import type { RunOptions } from './run';
import { differs, sameTags } from './store/articleContent';
import {
  admitHeldBack,
  applyReview,
  PAGE_SIZE,
  reviewPage,
  storedPages,
  type Page,
} from './store/reviewStored';
import { completeArticles } from './upgrade';

type Tags = Pick<TagColumns, 'designId' | 'phaseId'> & { topicIds: string[] };

export interface Retagging {
  /** Null, as is `before`, for a held-back record that becomes an article. */
  articleId: number | null;
  pmid: string | null;
  title: string;
  before: Tags | null;
  after: Tags;
}

interface ReclassifyOptions extends Omit<RunOptions, 'summarizer'> {
  dryRun?: boolean;
  /** Told of every change before the first is made. */
  onChange?: (change: Retagging) => void;
}

interface ReclassifyCounts {
  reviewed: number;
  retagged: number;
  recovered: number;
}

function tagsOf({ topicIds, designId, phaseId }: TagColumns): Tags {
  return { topicIds: fromJson(topicIds), designId, phaseId };
}

/** Applies today's rules to every article and held-back record. Curators' corrections stand. */
export async function reclassify(
  context: Context,
  { dryRun, signal, onChange, onProgress }: ReclassifyOptions = {},
): Promise<ReclassifyCounts> {
  const rules = await currentRules(context);
  const counts = { reviewed: 0, retagged: 0, recovered: 0 };
  const outdated: number[] = [];
  const admitted: RecordIds[] = [];
  for await (const page of storedPages(context)) {
    signal?.throwIfAborted();
    for (const decision of (await reviewPage(context.store.db, page, rules)).decisions) {
      counts.reviewed += 1;
      if (decision.kind !== 'article') continue;
      const { columns, texts } = decision.content;
      const { source, key, pmid, pmcid, doi, title } = decision.merged;
      const row = decision.stored[0]?.row;
      if (!row) admitted.push({ source, key, pmid, pmcid, doi });
      else if (differs(columns, row) || differs(texts, row)) outdated.push(row.id);
      if (row && sameTags(columns, row)) continue;
      counts[row ? 'retagged' : 'recovered'] += 1;
      const before = row ? tagsOf(row) : null;
      onChange?.({ articleId: row?.id ?? null, pmid, title, before, after: tagsOf(columns) });
    }
    onProgress?.(`Reviewed ${counts.reviewed}`);
  }
  if (dryRun) return counts;

  const pages: Page[] = [
    ...chunksOf(outdated, PAGE_SIZE).map((articleIds) => ({ articleIds })),
    ...chunksOf(admitted, PAGE_SIZE).map((records) => ({ records })),
  ];
  for (const [done, page] of pages.entries()) {
    signal?.throwIfAborted();
    onProgress?.(`Applying: ${Math.round((100 * done) / pages.length)}%`);
    await applyReview(context, page, rules);
  }
  await completeArticles(context, signal);
  return counts;
}

/**
 * After a change of scope: makes articles of those held-back records of these journals that are now
 * admitted, as back issues that notify nobody. Returns how many.
 */
export async function recoverHeldBack(
  context: Context,
  journalIds: readonly string[],
): Promise<number> {
  const recovered = await admitHeldBack(context, journalIds, await currentRules(context));
  if (recovered > 0) await completeArticles(context);
  return recovered;
}
