import type { Language } from '../../../src/types/api/common';
import type { SummaryStatus } from '../../../src/types/api/summaries';
import { insertRows } from '../db/bulk';
import type { Db } from '../db/store';
import { toFlag, toJson } from '../db/tables/columns';
import { SUMMARY_VERSION } from './english/extractSummary';
import type { Draft } from './summarizer';

/** Sets the status and tells devices, through the revision, that their copy is old. */
export async function setSummaryStatus(
  tx: Db,
  ids: number[],
  summaryStatus: SummaryStatus,
): Promise<void> {
  if (ids.length === 0) return;
  await tx
    .updateTable('articles')
    .set((eb) => ({ summaryStatus, revision: eb('revision', '+', 1) }))
    .where('id', 'in', ids)
    .execute();
}

/** Removes one language or else every one, written or waiting. */
export async function dropSummaries(tx: Db, ids: number[], lang?: Language): Promise<void> {
  if (ids.length === 0) return;
  for (const table of ['summaries', 'findings', 'translationQueue'] as const) {
    await tx
      .deleteFrom(table)
      .where('articleId', 'in', ids)
      .$if(lang !== undefined, (query) => query.where('lang', '=', lang!))
      .execute();
  }
}

/** Stores summaries that passed the number check, each with its finding. */
export async function insertSummaries(
  tx: Db,
  drafts: (Draft & { articleId: number })[],
  made: { lang: Language; generatedAt: string; model: string | null },
): Promise<void> {
  const rows = drafts.map(({ articleId, objective, methods, results, conclusion, ...more }) => ({
    ...{ articleId, objective, methods, results, conclusion, ...made },
    version: SUMMARY_VERSION,
    abridged: toFlag(more.abridged ?? true),
    abbreviations: toJson(more.abbreviations ?? []),
    untranslated: toJson(more.untranslated ?? []),
  }));
  const findings = drafts.flatMap(({ articleId, finding }) =>
    finding ? { articleId, lang: made.lang, text: finding, model: made.model } : [],
  );
  await insertRows(tx, 'summaries', rows);
  await insertRows(tx, 'findings', findings);
}
