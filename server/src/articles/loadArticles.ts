import { LRUCache } from 'lru-cache';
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

// Readers share the top of their feeds, and reading its cards anew makes a feed a quarter slower.
const CACHED_CARDS = 1500;
const cardCaches = new WeakMap<Catalog, LRUCache<string, ArticleCard>>();

/** Articles for a list, in the order of `ids`. Callers share them, and must change none. */
export async function loadCards(
  { store: { db }, catalog }: Pick<Context, 'store' | 'catalog'>,
  ids: number[],
  lang: Language,
): Promise<ArticleCard[]> {
  if (ids.length === 0) return [];
  const known = await catalog();
  const cache = cardCaches.get(known) ?? new LRUCache({ max: CACHED_CARDS });
  cardCaches.set(known, cache);
  const articles = db.selectFrom('articles');
  // Read first, so that no card is older than the revision under which it is kept.
  const revisions = await articles.select(['id', 'revision']).where('id', 'in', ids).execute();
  const keys = new Map(revisions.map(({ id, revision }) => [id, `${id} ${revision} ${lang}`]));
  const cards = new Map([...keys].map(([id, key]) => [id, cache.get(key)]));
  const missing = [...keys.keys()].filter((id) => !cards.get(id));
  if (missing.length > 0) {
    const teasers = await loadTeasers(db, missing, lang);
    for (const row of await articles.selectAll().where('id', 'in', missing).execute()) {
      const teaser = (row.summaryStatus === 'ready' && teasers.get(row.id)) || null;
      const card = { ...toArticle(row, known), teaser };
      cards.set(row.id, card);
      cache.set(keys.get(row.id)!, card);
    }
  }
  return ids.flatMap((id) => cards.get(id) ?? []);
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
  const byId = new Map(rows.map((row) => [row.id, row]));
  return ids.flatMap((id) => {
    const row = byId.get(id);
    if (!row) return [];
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
