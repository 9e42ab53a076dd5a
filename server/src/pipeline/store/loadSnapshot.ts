import { sourceIdSchema } from '../../../../src/types/api/articles';
import type { TagCorrection } from '../../../../src/types/api/runs';
import { inChunks } from '../../db/bulk';
import type { Db } from '../../db/store';
import type { ArticleRow, ArticleTables } from '../../db/tables/articles';
import { fromJson } from '../../db/tables/columns';
import type { SourceRecordRow } from '../../db/tables/pipeline';
import type { CorrectionKind, SourceRecord } from '../../sources/sourceRecord';
import { titleKey } from '../merge/lookAlikes';
import type { KeptRecord } from '../merge/mergeRecords';
import { Publications, recordKey, type RecordIds } from '../merge/publications';
import { mayBeCongressAbstract } from './nonArticles';
import { fromRecordRow } from './recordRows';

export interface StoredArticle {
  row: ArticleRow & ArticleTables['articleTexts'];
  records: KeptRecord[];
  correction: TagCorrection | null;
  unclassified: boolean;
}

/** The part of the store that a batch of records can affect. */
export interface Snapshot {
  publications: Publications;
  articles: Map<number, StoredArticle>;
  /** By `recordKey`. */
  recordRows: Map<string, SourceRecordRow>;
  notices: Map<string, CorrectionKind[]>;
}

interface Wanted {
  records?: readonly RecordIds[];
  pmids?: readonly string[];
  articleIds?: readonly number[];
  /** Records whose look-alikes are wanted. */
  alikeTo?: readonly (SourceRecord & { deleted?: boolean })[];
  /** For every record of these titles. */
  titleKeys?: readonly string[];
}

function distinct<T>(values: readonly (T | null)[]): T[] {
  return [...new Set(values)].filter((value) => value !== null);
}

/** Any other fits only a namesake with its DOI, without a PMID or deleted, so only those are read. */
const mayFitAnyNamesake = (record: NonNullable<Wanted['alikeTo']>[number]): boolean =>
  !record.pmid || record.deleted === true || mayBeCongressAbstract(record);

async function findRows(db: Db, wanted: Wanted): Promise<SourceRecordRow[]> {
  const { records = [], pmids = [], articleIds = [], alikeTo = [], titleKeys = [] } = wanted;
  const rows = db.selectFrom('sourceRecords').selectAll();
  const lookUp = (query: typeof rows, column: keyof SourceRecordRow, values: unknown[]) =>
    inChunks(distinct(values as string[]), (chunk) => query.where(column, 'in', chunk).execute());
  const withPmid = records.filter((record) => record.pmid);
  const withoutPmid = records.filter((record) => !record.pmid);
  // Thousands of congress abstracts can share a title, and are neither.
  const kept = rows.where((eb) => eb('articleId', 'is not', null).or('heldBack', '=', 1));
  const open = alikeTo.filter(mayFitAnyNamesake);
  const found = [
    await lookUp(rows, 'articleId', [...articleIds]),
    await lookUp(rows, 'pmid', [...pmids, ...withPmid.map((record) => record.pmid)]),
    await lookUp(
      rows.where('source', 'in', sourceIdSchema.options),
      'key',
      records.map((record) => record.key),
    ),
    await lookUp(kept, 'titleKey', [...titleKeys, ...open.map(titleKey)].filter(Boolean)),
    await inChunks(
      alikeTo.filter((record) => titleKey(record) && !mayFitAnyNamesake(record)),
      (some) =>
        kept
          .where('titleKey', 'in', distinct(some.map(titleKey)))
          .where((eb) =>
            eb(eb.fn.coalesce('pmid', eb.val('')), '=', '')
              .or('doi', 'in', distinct(['', ...some.map(({ doi }) => doi)]))
              .or('record', 'like', '%"deleted":true%'),
          )
          .execute(),
    ),
  ];
  for (const id of ['doi', 'pmcid'] as const) {
    // A whole supplement can share one DOI, and other PMIDs never join, so those are not read.
    const joinable = rows.where((eb) => eb(eb.fn.coalesce('pmid', eb.val('')), '=', ''));
    found.push(
      await lookUp(
        joinable,
        id,
        withPmid.map((record) => record[id]),
      ),
    );
    found.push(
      await lookUp(
        rows,
        id,
        withoutPmid.map((record) => record[id]),
      ),
    );
  }
  return found.flat();
}

/** The rows that are wanted, and all others of the same publications. */
async function findRelatedRows(db: Db, wanted: Wanted): Promise<Map<string, SourceRecordRow>> {
  const found = new Map<string, SourceRecordRow>();
  const askedArticles = new Set(wanted.articleIds);
  for (let next = wanted; ;) {
    const fresh = (await findRows(db, next)).filter((row) => !found.has(recordKey(row)));
    if (fresh.length === 0) return found;
    for (const row of fresh) found.set(recordKey(row), row);
    const articleIds = distinct(fresh.map((row) => row.articleId)).filter(
      (id) => !askedArticles.has(id),
    );
    for (const id of articleIds) askedArticles.add(id);
    const named = new Set(next.pmids);
    next = {
      articleIds,
      records: fresh.filter((row) => row.articleId === null),
      titleKeys: fresh.filter((row) => named.has(row.pmid ?? '')).map((row) => row.titleKey),
    };
  }
}

async function loadArticles(db: Db, ids: number[]): Promise<Map<number, StoredArticle>> {
  const rows = await inChunks(ids, (chunk) =>
    db
      .selectFrom('articles')
      .innerJoin('articleTexts', 'articleTexts.articleId', 'id')
      .leftJoin('articleCorrections', 'articleCorrections.articleId', 'id')
      .selectAll(['articles', 'articleTexts'])
      .select('tags')
      .where('id', 'in', chunk)
      .execute(),
  );
  return new Map(
    rows.map((row) => [
      row.id,
      { row, records: [], correction: row.tags && fromJson(row.tags), unclassified: false },
    ]),
  );
}

async function loadNotices(db: Db, pmids: string[]): Promise<Snapshot['notices']> {
  const notices: Snapshot['notices'] = new Map();
  const rows = await inChunks(pmids, (chunk) =>
    db.selectFrom('notices').selectAll().where('pmid', 'in', chunk).execute(),
  );
  for (const { pmid, kind } of rows) notices.set(pmid, [...(notices.get(pmid) ?? []), kind]);
  return notices;
}

export async function loadSnapshot(db: Db, wanted: Wanted): Promise<Snapshot> {
  const recordRows = await findRelatedRows(db, wanted);
  const rows = [...recordRows.values()];
  const articles = await loadArticles(db, distinct(rows.map((row) => row.articleId)));
  const withoutArticle: KeptRecord[] = [];
  for (const row of rows) {
    const article = row.articleId === null ? undefined : articles.get(row.articleId);
    (article?.records ?? withoutArticle).push(fromRecordRow(row, article?.row.abstract));
    if (article && row.unclassified) article.unclassified = true;
  }
  const publications = new Publications(
    [...articles].map(([id, { records }]) => ({ articleIds: [id], records: [...records] })),
    withoutArticle,
  );
  const pmids = [...rows, ...(wanted.records ?? [])].map((record) => record.pmid);
  const notices = await loadNotices(db, distinct([...pmids, ...(wanted.pmids ?? [])]));
  return { publications, articles, recordRows, notices };
}
