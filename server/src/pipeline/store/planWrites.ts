import type { ArticleRow, ArticleTables, ArticleVersionRow } from '../../db/tables/articles';
import { toFlag } from '../../db/tables/columns';
import type { SourceRecordRow } from '../../db/tables/pipeline';
import type { KeptRecord } from '../merge/mergeRecords';
import { recordKey } from '../merge/publications';
import { differs, rankColumns, sameTags, versionColumns } from './articleContent';
import type { Decision } from './decide';
import type { Snapshot } from './loadSnapshot';
import { toRecordRow } from './recordRows';

/** How changes are entered in the feed's history. */
export interface Occasion {
  runId: string | null;
  now: string;
  /** Whether this article is a back issue: dated by its source's day, and not announced. */
  isBackIssue: (record: KeptRecord) => boolean;
  /** Whether readers are not told of changed tags. */
  quietRetags: boolean;
}

export function quietOccasion(runId: string | null, now: string): Occasion {
  return { runId, now, isBackIssue: () => true, quietRetags: true };
}

/** Outside a run: changed tags are news to those they now match, and recovered articles are not. */
export function curatorOccasion(now: Date): Occasion {
  return { ...quietOccasion(null, now.toISOString()), quietRetags: false };
}

export interface Writes {
  newArticles: ArticleRow[];
  newTexts: ArticleTables['articleTexts'][];
  updates: {
    id: number;
    columns: Partial<ArticleRow>;
    texts?: Partial<ArticleTables['articleTexts']>;
  }[];
  duplicates: { id: number; mergedInto: number }[];
  versions: Omit<ArticleVersionRow, 'seq'>[];
  newRecords: SourceRecordRow[];
  changedRecords: SourceRecordRow[];
}

type ArticleDecision = Extract<Decision, { kind: 'article' }>;

function planAddition(
  writes: Writes,
  id: number,
  decision: ArticleDecision,
  occasion: Occasion,
): void {
  const { merged, content } = decision;
  const { runId, now } = occasion;
  const quiet = occasion.isBackIssue(merged);
  const entered = `${merged.enteredOn ?? merged.pubDate}T00:00:00.000Z`;
  const at = quiet && entered < now ? entered : now;
  writes.newArticles.push({
    id,
    revision: 1,
    mergedInto: null,
    indexedAt: at,
    summaryStatus: 'pending',
    searchIndexed: 0,
    ...content.columns,
  });
  writes.newTexts.push({ articleId: id, ...content.texts });
  const version = { articleId: id, at, runId, quiet: toFlag(quiet), mergedInto: null };
  writes.versions.push({ ...version, ...versionColumns(content.columns, content.texts) });
}

function planUpdate(writes: Writes, decision: ArticleDecision, occasion: Occasion): void {
  const { columns, texts } = decision.content;
  const [{ row }, ...duplicates] = decision.stored as [
    ArticleDecision['stored'][0],
    ...ArticleDecision['stored'],
  ];
  const version = { at: occasion.now, runId: occasion.runId, quiet: toFlag(occasion.quietRetags) };
  for (const { row: duplicate } of duplicates) {
    const [articleId, mergedInto] = [duplicate.id, row.id];
    writes.duplicates.push({ id: articleId, mergedInto });
    writes.versions.push({
      articleId,
      ...version,
      mergedInto,
      ...versionColumns(duplicate, duplicate),
    });
  }
  const textsChanged = differs(texts, row);
  if (!textsChanged && !differs(columns, row)) return;
  const rewritten = columns.title !== row.title || texts.abstract !== row.abstract;
  const reworded = rewritten || columns.authors !== row.authors;
  if (reworded || !sameTags(columns, row) || differs(rankColumns(columns), row)) {
    writes.versions.push({
      articleId: row.id,
      ...version,
      mergedInto: null,
      ...versionColumns(columns, texts),
    });
  }
  const redated = columns.pubDate !== row.pubDate || columns.issueYear !== row.issueYear;
  writes.updates.push({
    id: row.id,
    columns: {
      ...columns,
      ...(rewritten && { summaryStatus: 'pending' }),
      ...((reworded || redated) && { searchIndexed: 0 }),
    },
    texts: textsChanged ? texts : undefined,
  });
}

/** The least that must be written for the store to stand as decided. */
export function planWrites(
  decisions: readonly Decision[],
  snapshot: Snapshot,
  occasion: Occasion,
  firstFreeId: number,
): Writes {
  const writes: Writes = {
    newArticles: [],
    newTexts: [],
    updates: [],
    duplicates: [],
    versions: [],
    newRecords: [],
    changedRecords: [],
  };
  for (const decision of decisions) {
    let articleId = null;
    if (decision.kind === 'article') {
      articleId = decision.stored[0]?.row.id ?? firstFreeId + writes.newArticles.length;
      if (decision.stored[0]) planUpdate(writes, decision, occasion);
      else planAddition(writes, articleId, decision, occasion);
    }
    for (const record of decision.records) {
      const stored = snapshot.recordRows.get(recordKey(record));
      const row = toRecordRow(record, {
        articleId,
        arrivedOn: stored?.arrivedOn ?? record.enteredOn ?? occasion.now.slice(0, 10),
        heldBack: decision.kind === 'heldBack' && recordKey(record) === recordKey(decision.merged),
        unclassified: decision.unclassified,
        sharesAbstract: articleId !== null && record.abstract === decision.merged.abstract,
      });
      if (!stored) writes.newRecords.push(row);
      else if (differs(row, stored)) writes.changedRecords.push(row);
    }
  }
  return writes;
}
