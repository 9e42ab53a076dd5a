import type { Language } from '../../../src/types/api/common';
import type { Summary, Teaser } from '../../../src/types/api/summaries';
import type { Db } from '../db/store';

type Summaries = Partial<Record<Language, Summary>>;

/** By article id. */
export async function loadTeasers(
  db: Db,
  ids: number[],
  lang: Language,
): Promise<Map<number, Teaser>> {
  const rows = await db
    .selectFrom('summaries')
    .select(['articleId', 'lang', 'objective', 'conclusion'])
    .where('articleId', 'in', ids)
    .where('lang', 'in', [lang, 'en'])
    .execute();
  const teasers = new Map<number, Teaser>();
  for (const { articleId, ...teaser } of rows) {
    if (teaser.lang === lang || !teasers.has(articleId)) teasers.set(articleId, teaser);
  }
  return teasers;
}

/** By article id. */
export async function loadSummaries(db: Db, ids: number[]): Promise<Map<number, Summaries>> {
  const rows = await db.selectFrom('summaries').selectAll().where('articleId', 'in', ids).execute();
  const summaries = new Map<number, Summaries>();
  for (const { articleId, ...row } of rows) {
    const facts = { checkPassed: true, machineTranslated: row.lang !== 'en' };
    const summary = { ...row, ...facts, articleId: String(articleId) };
    summaries.set(articleId, { ...summaries.get(articleId), [row.lang]: summary });
  }
  return summaries;
}
