import type { Article, ArticleCard, ArticleDetail } from '../../../src/types/api/articles';
import type { Catalog } from '../../../src/types/api/catalog';
import type { Language } from '../../../src/types/api/common';
import { publicTags } from '../../../src/utils/matching/tags';
import type { Context, Db } from '../db/store';
import type { ArticleRow } from '../db/tables/articles';
import { fromJson } from '../db/tables/columns';
import { loadSummaries, loadTeasers } from './loadSummaries';

/** The row of the article that each id stands for now. Unknown ids are left out. */
export async function resolveArticleIds(db: Db, ids: string[]): Promise<Map<string, number>> {
  const numbers = ids.filter((id) => /^[1-9]\d{0,8}$/.test(id)).map(Number);
  if (numbers.length === 0) return new Map();
  const rows = await db
    .selectFrom('articles')
    .select(['id', 'mergedInto'])
    .where('id', 'in', numbers)
    .execute();
  return new Map(rows.map(({ id, mergedInto }) => [String(id), mergedInto ?? id]));
}

function toArticle(row: ArticleRow, catalog: Catalog): Article {
  const { journalId, designId, phaseId } = row;
  const [topicIds, moreTags] = [fromJson(row.topicIds), fromJson(row.moreTags)];
  const tags = { topicIds, journalId, designId, phaseId, moreTags };
  return {
    id: String(row.id),
    revision: row.revision,
    pmid: row.pmid,
    pmcid: row.pmcid,
    doi: row.doi,
    title: row.title,
    authors: fromJson(row.authors),
    pubDate: row.pubDate,
    pubDatePrecision: row.pubDatePrecision,
    volume: row.volume,
    issue: row.issue,
    issueYear: row.issueYear,
    pages: row.pages,
    indexedAt: row.indexedAt,
    participants: row.participants,
    moreTags,
    ...publicTags(tags, catalog),
    sourceIds: fromJson(row.sourceIds),
    summaryStatus: row.summaryStatus,
    retracted: row.retracted === 1,
    expressionOfConcern: row.expressionOfConcern === 1,
    hasErratum: row.hasErratum === 1,
    freeFullText: row.freeFullText === 1,
  };
}

function inOrder<Row extends { id: number }>(ids: number[], rows: Row[]): Row[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** Articles for a list, in the order of `ids`. */
export async function loadCards(
  { store, catalog }: Context,
  ids: number[],
  lang: Language,
): Promise<ArticleCard[]> {
  if (ids.length === 0) return [];
  const [rows, teasers, known] = await Promise.all([
    store.db.selectFrom('articles').selectAll().where('id', 'in', ids).execute(),
    loadTeasers(store.db, ids, lang),
    catalog(),
  ]);
  return inOrder(ids, rows).map((row) => ({
    ...toArticle(row, known),
    teaser: (row.summaryStatus === 'ready' && teasers.get(row.id)) || null,
  }));
}

/** Whole articles, in the order of `ids`. */
export async function loadDetails(
  { store, catalog }: Context,
  ids: number[],
): Promise<ArticleDetail[]> {
  if (ids.length === 0) return [];
  const [rows, summaries, known] = await Promise.all([
    store.db
      .selectFrom('articles')
      .innerJoin('articleTexts', 'articleId', 'id')
      .selectAll()
      .where('id', 'in', ids)
      .execute(),
    loadSummaries(store.db, ids),
    catalog(),
  ]);
  return inOrder(ids, rows).map((row) => {
    const sections = fromJson(row.abstract).map(({ label, text }) => ({ label, text }));
    return {
      ...toArticle(row, known),
      abstract: sections.map(({ label, text }) => (label ? `${label}: ${text}` : text)).join('\n'),
      abstractSections: sections,
      copyright: row.copyright,
      evidence: fromJson(row.evidence),
      summaries: (row.summaryStatus === 'ready' && summaries.get(row.id)) || {},
    };
  });
}
