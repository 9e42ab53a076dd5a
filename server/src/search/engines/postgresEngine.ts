import { sql } from 'kysely';
import { FIELDS, type TextQuery } from '../query/query';
import type { IndexEntry, TextEngine } from './textEngine';

const WEIGHTS = { title: 'A', abstract: 'B', authors: 'C' };

// PostgreSQL's own bounds: a word of 2 kB, and a position of 16,383.
const LONGEST_WORD = 400;
const LAST_POSITION = 16_383;

// Written as literals, since PostgreSQL's parser would split and drop words in its own way.
const lexeme = (word: string): string => `'${[...word].slice(0, LONGEST_WORD).join('')}'`;

function toVector(entry: IndexEntry): string {
  const lexemes = [];
  let position = 0;
  for (const field of FIELDS) {
    for (const word of entry[field].split(' ').filter(Boolean))
      lexemes.push(`${lexeme(word)}:${Math.min(++position, LAST_POSITION)}${WEIGHTS[field]}`);
    position += 1;
  }
  return lexemes.join(' ');
}

function toTsquery(query: TextQuery): string {
  if (query.kind !== 'phrase')
    return `(${query.parts.map(toTsquery).join(query.kind === 'all' ? ' & ' : ' | ')})`;
  const { fields, words, prefix } = query;
  const weights = fields.length < FIELDS.length ? fields.map((one) => WEIGHTS[one]).join('') : '';
  const lexemes = words.map((word, index) => {
    const marks = (prefix && index === words.length - 1 ? '*' : '') + weights;
    return lexeme(word) + (marks && `:${marks}`);
  });
  return `(${lexemes.join(' <-> ')})`;
}

export const postgresEngine: TextEngine = {
  async put(tx, entries) {
    await sql`
      insert into "searchIndex" (rowid, words)
      select id, words::tsvector
      from unnest(${entries.map(({ id }) => id)}::integer[], ${entries.map(toVector)}::text[])
        as given (id, words)
      on conflict (rowid) do update set words = excluded.words
    `.execute(tx);
  },

  async find(db, query) {
    const { ids } = await db
      .selectFrom('searchIndex')
      .select(sql<number[] | null>`json_agg(rowid)`.as('ids'))
      .where(sql<boolean>`words @@ ${toTsquery(query)}::tsquery`)
      .executeTakeFirstOrThrow();
    return ids ?? [];
  },
};
