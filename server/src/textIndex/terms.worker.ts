import { parseTerm } from '../../../src/utils/text/parseQuery';
import { connectThread } from './threads';
import { findIds } from './engines';

const store = await connectThread();

export async function findTerm(text: string): Promise<Int32Array> {
  const term = parseTerm(text);
  return 'query' in term ? findIds(store, term.query) : new Int32Array();
}
