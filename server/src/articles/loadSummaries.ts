import type { Language } from '../../../src/types/api/common';
import { chooseFinding, type Summary, type Teaser } from '../../../src/types/api/summaries';
import type { Db } from '../db/store';
import { fromJson } from '../db/tables/columns';

type Summaries = Partial<Record<Language, Summary>>;

/** By article id. A retracted article has none to show. */
async function loadFindings(db: Db, ids: number[]): Promise<Map<number, Summary['findings']>> {
  const rows = await db
    .selectFrom('findings')
    .innerJoin('articles', 'id', 'articleId')
    .select(['articleId', 'lang', 'text'])
    .where('articleId', 'in', ids)
    .where('retracted', '=', 0)
    .execute();
  const findings = new Map<number, Summary['findings']>();
  for (const { articleId, lang, text } of rows) {
    findings.set(articleId, { ...findings.get(articleId), [lang]: text });
  }
  return findings;
}

/** By article id. */
export async function loadTeasers(
  db: Db,
  ids: number[],
  lang: Language,
): Promise<Map<number, Teaser>> {
  const findings = await loadFindings(db, ids);
  const rows = await db
    .selectFrom('summaries')
    .select(['articleId', 'lang', 'objective', 'conclusion'])
    .where('articleId', 'in', ids)
    .where('lang', 'in', [lang, 'en'])
    .execute();
  const teasers = new Map<number, Teaser>();
  for (const { articleId, ...row } of rows) {
    if (row.lang !== lang && teasers.has(articleId)) continue;
    teasers.set(articleId, { ...row, finding: chooseFinding(findings.get(articleId), lang) });
  }
  return teasers;
}

/** By article id. */
export async function loadSummaries(db: Db, ids: number[]): Promise<Map<number, Summaries>> {
  const findings = await loadFindings(db, ids);
  const rows = await db.selectFrom('summaries').selectAll().where('articleId', 'in', ids).execute();
  const summaries = new Map<number, Summaries>();
  for (const row of rows) {
    const { articleId, lang, objective, methods, results, conclusion, generatedAt } = row;
    const summary: Summary = {
      articleId: String(articleId),
      lang,
      objective,
      methods,
      results,
      conclusion,
      generatedAt,
      checkPassed: true,
      machineTranslated: lang !== 'en',
      abridged: row.abridged === 1,
      abbreviations: fromJson(row.abbreviations),
      untranslated: fromJson(row.untranslated),
      findings: findings.get(articleId) ?? {},
    };
    summaries.set(articleId, { ...summaries.get(articleId), [lang]: summary });
  }
  return summaries;
}
