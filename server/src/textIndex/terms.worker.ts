import { workerData } from 'piscina';
import { parseTerm } from '../../../src/utils/text/parseQuery';
import { connectStore } from '../db/openStore';
import type { Config } from '../runtime/config';
import { findIds } from './engines';

const store = await connectStore(workerData as Config);

export async function changedSince(stamp: number): Promise<number[]> {
  const rows = await store.db
    .selectFrom('searchStamps')
    .select('articleId')
    .where('stamp', '>', stamp)
    .execute();
  return rows.map(({ articleId }) => articleId).sort((a, b) => a - b);
}

export async function findTerm(task: { text: string; after: number }): Promise<Int32Array> {
  const term = parseTerm(task.text);
  if ('problem' in term) return new Int32Array();
  if (task.after === 0) return findIds(store, term.query);
  const changed = await changedSince(task.after);
  if (changed.length === 0) return new Int32Array();
  const wanted = new Set(changed);
  return (await findIds(store, term.query, changed[0])).filter((id) => wanted.has(id));
}
