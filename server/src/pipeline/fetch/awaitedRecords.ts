import type { SourceId } from '../../../../src/types/api/articles';
import { inChunks } from '../../db/bulk';
import type { Context, Db } from '../../db/store';
import type { Tables } from '../../db/tables';
import { addDays } from '../../runtime/time';
import type { RecordBatch, Source } from '../../sources/source';

/** A search that has lost a record for a night or two does not yet make it gone. */
const GONE_AFTER_DAYS = 7;

type Row = Tables['awaitedRecords'];

/** What one run learns about records that a source owes. */
export interface Awaited {
  /** By PMID: listed in this run's windows, and not received. */
  due: Map<string, Pick<Row, 'newsFrom' | 'since'>>;
  /** Owed since an earlier run, and now received or gone. */
  settled: string[];
}

export function awaitRecords(
  { due }: Awaited,
  keys: string[],
  newsFrom: Row['newsFrom'],
  since: string,
): void {
  for (const key of keys) if (/^\d+$/.test(key)) due.set(key, { newsFrom, since });
}

/**
 * Asks for what earlier runs did not get. A record is gone when the search has also dropped it,
 * unless that search finds nothing else either.
 */
export async function* askAgain(
  { store, clock }: Context,
  { id, byPmid }: Source,
  { due, settled }: Awaited,
  findsOthers: boolean,
): AsyncIterable<{ batch: RecordBatch; newsFrom: Row['newsFrom'] }> {
  if (!byPmid) return;
  const all = await store.db
    .selectFrom('awaitedRecords')
    .selectAll()
    .where('source', '=', id)
    .execute();
  const rows = all.filter(({ pmid }) => !due.has(pmid));
  const received = new Set<string>();
  for (const newsFrom of new Set(rows.map((row) => row.newsFrom))) {
    const pmids = rows.filter((row) => row.newsFrom === newsFrom).map(({ pmid }) => pmid);
    for await (const batch of byPmid.fetch(pmids)) {
      // What is wrong with them has been counted before.
      yield { batch: { ...batch, problems: [] }, newsFrom };
      const keys = [...batch.records.map(({ key }) => key), ...batch.deleted, ...batch.books];
      for (const key of keys) received.add(key);
    }
  }
  const longAgo = addDays(clock(), -GONE_AFTER_DAYS).toISOString();
  const overdue = rows.filter(
    ({ pmid, since }) => findsOthers && !received.has(pmid) && since < longAgo,
  );
  const listed = new Set(await byPmid.listed(overdue.map(({ pmid }) => pmid)));
  settled.push(...received, ...overdue.map(({ pmid }) => pmid).filter((pmid) => !listed.has(pmid)));
}

/** Gives the number of records that the source still owes. */
export async function saveAwaited(
  tx: Db,
  source: SourceId,
  { due, settled }: Awaited,
): Promise<number> {
  const ofSource = tx.deleteFrom('awaitedRecords').where('source', '=', source);
  await inChunks(settled, (pmids) => ofSource.where('pmid', 'in', pmids).execute());
  await inChunks([...due], (some) =>
    tx
      .insertInto('awaitedRecords')
      .values(some.map(([pmid, row]) => ({ source, pmid, ...row })))
      .onConflict((conflict) => conflict.doNothing())
      .execute(),
  );
  const { count } = await tx
    .selectFrom('awaitedRecords')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('source', '=', source)
    .executeTakeFirstOrThrow();
  return Number(count);
}
