import { setImmediate as letOthersRun } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Context } from '../db/context';
import type { Db } from '../db/store';
import { fromJson } from '../db/tables/columns';
import { ENGINES } from './engines/engines';
import type { TextEngine } from './engines/textEngine';
import { authorWords, toWordLine } from './toWords';

const BATCH_SIZE = 500;

// Far beyond any real article, and within the megabyte that PostgreSQL allows for one.
const MOST_CHARACTERS = { title: 5000, abstract: 50_000, authors: 150_000 };

// A literal, as SQLite uses a partial index only when it can see the value.
const PENDING = sql<boolean>`"searchIndexed" = 0`;

/** Reads and marks in one transaction, so that a text changed meanwhile is not taken as done. */
async function indexBatch(tx: Db, engine: TextEngine): Promise<number> {
  const rows = await tx
    .selectFrom('articles')
    .leftJoin('articleTexts', 'articleId', 'id')
    .select(['id', 'title', 'authors', 'abstract'])
    .where(PENDING)
    .orderBy('id')
    .limit(BATCH_SIZE)
    .execute();
  const last = rows.at(-1);
  if (!last) return 0;
  const entries = rows.map(({ id, title, authors, abstract }) => {
    const sections = abstract ? fromJson(abstract).map(({ text }) => text) : [];
    return {
      id,
      title: toWordLine(title).slice(0, MOST_CHARACTERS.title),
      abstract: toWordLine(sections.join(' ')).slice(0, MOST_CHARACTERS.abstract),
      authors: fromJson(authors).flatMap(authorWords).join(' ').slice(0, MOST_CHARACTERS.authors),
    };
  });
  await engine.put(tx, entries);
  await tx
    .updateTable('articles')
    .set({ searchIndexed: 1 })
    .where(PENDING)
    .where('id', '<=', last.id)
    .execute();
  return rows.length;
}

/** Indexes the text of every article that is new or changed. Tags are not part of the index. */
export async function indexPending({ store }: Context, signal?: AbortSignal): Promise<void> {
  for (let indexed = BATCH_SIZE; indexed === BATCH_SIZE;) {
    await letOthersRun();
    signal?.throwIfAborted();
    indexed = await store.write((tx) => indexBatch(tx, ENGINES[store.engine]));
  }
}
