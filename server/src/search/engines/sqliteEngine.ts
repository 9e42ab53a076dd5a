import { CompiledQuery, sql } from 'kysely';
import { FIELDS, type TextQuery } from '../query/query';
import type { TextEngine } from './textEngine';

const PUT = 'replace into "searchIndex" (rowid, title, abstract, authors) values';

// Words hold only letters, digits, dots and underscores, so quotes keep them from being syntax.
function toMatch(query: TextQuery): string {
  if (query.kind !== 'phrase')
    return `(${query.parts.map(toMatch).join(query.kind === 'all' ? ' AND ' : ' OR ')})`;
  const columns = query.fields.length < FIELDS.length ? `{${query.fields.join(' ')}}: ` : '';
  return `${columns}"${query.words.join(' ')}"${query.prefix ? '*' : ''}`;
}

export const sqliteEngine: TextEngine = {
  async put(tx, entries) {
    const rows = entries.map(() => '(?, ?, ?, ?)').join();
    const values = entries.flatMap((one) => [one.id, one.title, one.abstract, one.authors]);
    await tx.executeQuery(CompiledQuery.raw(`${PUT} ${rows}`, values));
  },

  // One row for all hits: a row for each would cost more than finding them.
  async find(db, query) {
    const { ids } = await db
      .selectFrom('searchIndex')
      .select(sql<string>`json_group_array(rowid)`.as('ids'))
      .where(sql<boolean>`"searchIndex" match ${toMatch(query)}`)
      .executeTakeFirstOrThrow();
    return JSON.parse(ids) as number[];
  },
};
