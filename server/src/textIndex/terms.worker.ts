import { workerData } from 'piscina';
import { parseTerm } from '../../../src/utils/text/parseQuery';
import { connectStore } from '../db/openStore';
import type { Config } from '../runtime/config';
import { findIds } from './engines';

const store = await connectStore(workerData as Config);

export async function findTerm(text: string): Promise<Int32Array> {
  const term = parseTerm(text);
  return 'query' in term ? findIds(store, term.query) : new Int32Array();
}
