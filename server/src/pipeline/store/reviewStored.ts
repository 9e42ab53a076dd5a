import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunksOf } from '../../db/bulk';
import type { Context, Db } from '../../db/store';
import type { Publication, RecordIds } from '../merge/publications';
import { changeArticles, type Change } from './changeArticles';
import { decideAll, type IntakeRules } from './decide';
import { loadSnapshot, type Snapshot } from './loadSnapshot';
import { curatorOccasion, type Occasion, type Writes } from './planWrites';

export const PAGE_SIZE = 500;

/** Stored publications to look at again: articles by id, and held-back ones by a record. */
export interface Page {
  articleIds?: number[];
  records?: RecordIds[];
}

/** Newest first. */
async function* articlePages(db: Db): AsyncIterable<Page> {
  for (let before = 2 ** 31 - 1; ;) {
    const rows = await db
      .selectFrom('articles')
      .select('id')
      .where('id', '<', before)
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE)
      .execute();
    if (rows.length === 0) return;
    yield { articleIds: rows.map((row) => row.id) };
    before = rows.at(-1)!.id;
  }
}

async function* heldBackPages(db: Db, journalIds: readonly string[]): AsyncIterable<Page> {
  for (const journalId of journalIds) {
    const rows = await db
      .selectFrom('sourceRecords')
      .select(['source', 'key', 'pmid', 'pmcid', 'doi'])
      .where('heldBack', '=', 1)
      .where('journalId', '=', journalId)
      .execute();
    for (const records of chunksOf(rows, PAGE_SIZE)) yield { records };
  }
}

/** Every article, and what is held back of the active journals. */
export async function* storedPages({ store, catalog }: Context): AsyncIterable<Page> {
  yield* articlePages(store.db);
  const active = (await catalog()).journals.filter((journal) => journal.active);
  yield* heldBackPages(
    store.db,
    active.map(({ id }) => id),
  );
}

/** The publications that the classifier failed on. */
export async function unclassifiedPages(db: Db): Promise<Page[]> {
  const rows = await db
    .selectFrom('sourceRecords')
    .select(['source', 'key', 'pmid', 'pmcid', 'doi'])
    .where('unclassified', '=', 1)
    .execute();
  return chunksOf(rows, PAGE_SIZE).map((records) => ({ records }));
}

function publicationsOf(page: Page, { articles, publications }: Snapshot): Publication[] {
  const records = [
    ...(page.articleIds ?? []).flatMap((id) => articles.get(id)?.records[0] ?? []),
    ...(page.records ?? []),
  ];
  return [...new Set(records.flatMap((ids) => publications.find(ids) ?? []))];
}

/** What today's rules make of a page. Nothing is written. */
export async function reviewPage(db: Db, page: Page, rules: IntakeRules): Promise<Change> {
  // The embedded store never yields by itself, and requests and signals are heard between turns.
  await nextTurn();
  // Release 1.0 stored no title keys, so they are worked out from the page's own records.
  const own = publicationsOf(page, await loadSnapshot(db, page));
  const alikeTo = own.flatMap(({ records }) => records);
  const snapshot = await loadSnapshot(db, { ...page, alikeTo });
  for (const home of publicationsOf(page, snapshot)) {
    if (home.records[0]) snapshot.publications.joinLookAlikes(home, home.records[0]);
  }
  const publications = publicationsOf(page, snapshot);
  const afresh = { ...rules, afresh: true };
  return { snapshot, decisions: await decideAll(db, publications, snapshot, afresh) };
}

export async function applyReview(
  { store, clock }: Context,
  page: Page,
  rules: IntakeRules,
  occasion: Occasion = curatorOccasion(clock()),
): Promise<Writes> {
  const review = (): Promise<Change> => reviewPage(store.db, page, rules);
  return (await changeArticles(store, occasion, review)).writes;
}

/** Makes articles of the held-back publications that today's rules admit, and counts them. */
export async function admitHeldBack(
  context: Context,
  journalIds: readonly string[],
  rules: IntakeRules,
): Promise<number> {
  let recovered = 0;
  for await (const page of heldBackPages(context.store.db, journalIds)) {
    recovered += (await applyReview(context, page, rules)).newArticles.length;
  }
  return recovered;
}
