// All that differs between the databases. An engine stores ready-made words and gives ids back.
import { CompiledQuery, sql } from 'kysely';
import type { SearchText } from '../../../src/utils/text/matchQuery';
import { FIELDS, isNothing, type Phrase, type Query } from '../../../src/utils/text/query';
import type { Db, Store } from '../db/store';

interface TextEngine {
  put(tx: Db, texts: [id: number, text: SearchText][]): Promise<void>;
  /** As one JSON array, since a row for each hit would cost more than finding it. FTS5's is in order. */
  find(db: Db, query: Query): Promise<string | null>;
}

// A title's words are stored once more with a mark. Asking for a common word in the title alone,
// as every search does to rank its hits, would otherwise read all the abstracts that hold it.
const inTitle = (word: string): string => `_t${word}`;

function withMarkedTitle(text: SearchText): SearchText {
  const marked = text.title.split(' ').filter(Boolean).map(inTitle);
  return { ...text, title: text.title + marked.join(' ') };
}

function toExpression(
  query: Query,
  operators: Record<'all' | 'any' | 'without', string>,
  toPhrase: (phrase: Phrase) => string,
): string {
  if (query.kind === 'filed') throw new Error('The text index holds no tags');
  if (query.kind === 'phrase') {
    const titleOnly = query.fields.join() === 'title';
    return toPhrase(
      titleOnly ? { ...query, fields: FIELDS, words: query.words.map(inTitle) } : query,
    );
  }
  const parts = query.parts.map((part) => toExpression(part, operators, toPhrase));
  return `(${parts.join(operators[query.kind])})`;
}

// Words hold only letters, digits, dots and underscores, so quotes keep them from being syntax.
const toMatch = (query: Query): string =>
  toExpression(query, { all: ' AND ', any: ' OR ', without: ' NOT ' }, (phrase) => {
    const columns = phrase.fields.length < FIELDS.length ? `{${phrase.fields.join(' ')}}: ` : '';
    return `${columns}"${phrase.words.join(' ')}"${phrase.prefix ? '*' : ''}`;
  });

const sqlite: TextEngine = {
  async put(tx, texts) {
    const rows = texts.map(() => '(?, ?, ?, ?)').join();
    await tx.executeQuery(
      CompiledQuery.raw(
        `replace into "searchIndex" (rowid, title, abstract, authors) values ${rows}`,
        texts.flatMap(([id, text]) => [id, text.title, text.abstract, text.authors]),
      ),
    );
  },

  async find(db, query) {
    const { rows } = await sql<{ ids: string }>`
      select json_group_array(rowid) as ids from "searchIndex"
      where "searchIndex" match ${toMatch(query)}
    `.execute(db);
    return rows[0]!.ids;
  },
};

const WEIGHTS = { title: 'A', abstract: 'B', authors: 'C' };

// Written as literals, since PostgreSQL's parser would split and drop words in its own way.
function toVector(text: SearchText): string {
  const lexemes = [];
  let position = 0;
  for (const field of FIELDS) {
    for (const word of text[field].split(' ').filter(Boolean))
      lexemes.push(`'${word}':${++position}${WEIGHTS[field]}`);
    position += 1;
  }
  return lexemes.join(' ');
}

const toTsquery = (query: Query): string =>
  toExpression(query, { all: ' & ', any: ' | ', without: ' & !' }, ({ fields, words, prefix }) => {
    const weights = fields.length < FIELDS.length ? fields.map((one) => WEIGHTS[one]).join('') : '';
    const lexemes = words.map((word, at) => {
      const marks = (prefix && at === words.length - 1 ? '*' : '') + weights;
      return `'${word}'${marks && `:${marks}`}`;
    });
    return `(${lexemes.join(' <-> ')})`;
  });

const postgres: TextEngine = {
  async put(tx, texts) {
    const [ids, vectors] = [texts.map(([id]) => id), texts.map(([, text]) => toVector(text))];
    await sql`
      insert into "searchIndex" (rowid, words)
      select id, words::tsvector from unnest(${ids}::integer[], ${vectors}::text[]) as given (id, words)
      on conflict (rowid) do update set words = excluded.words
    `.execute(tx);
  },

  async find(db, query) {
    const { rows } = await sql<{ ids: string | null }>`
      select json_agg(rowid)::text as ids from "searchIndex"
      where words @@ ${toTsquery(query)}::tsquery
    `.execute(db);
    return rows[0]!.ids;
  },
};

const ENGINES: Record<Store['engine'], TextEngine> = { sqlite, postgres };

export function putTexts(
  tx: Db,
  engine: Store['engine'],
  texts: Map<number, SearchText>,
): Promise<void> {
  return ENGINES[engine].put(
    tx,
    [...texts].map(([id, text]) => [id, withMarkedTitle(text)]),
  );
}

const ZERO = '0'.charCodeAt(0);

/** Reads "[1,2,3]" in a third of the time that `JSON.parse` takes. */
function readIds(list: string): Int32Array {
  const ids = new Int32Array(list.length >> 1);
  let count = 0;
  for (let at = 0, id = 0; at < list.length; at += 1) {
    const digit = list.charCodeAt(at) - ZERO;
    if (digit >= 0 && digit <= 9) id = id * 10 + digit;
    else if (id > 0) {
      ids[count++] = id;
      id = 0;
    }
  }
  return ids.slice(0, count);
}

/** The articles whose text fits, lowest id first. With SQLite this blocks, so call it in a thread. */
export async function findIds(store: Store, query: Query): Promise<Int32Array> {
  const list = isNothing(query) ? null : await ENGINES[store.engine].find(store.db, query);
  const ids = readIds(list ?? '[]');
  return store.engine === 'sqlite' ? ids : ids.sort();
}
