// The part of a search that asks the engine. It runs in a thread; ids are kept lowest first.
import type { SearchPage } from '../../../src/types/api/search';
import { mergeRising } from '../../../src/utils/text/matchQuery';
import { cited, identified, type Citation, type Identifier } from '../../../src/utils/text/pasted';
import {
  allOf,
  anyOf,
  isNothing,
  leavesOf,
  mapWanted,
  NOTHING,
  phrase,
  queryKey,
  type Query,
} from '../../../src/utils/text/query';
import type { Search } from '../../../src/utils/text/readSearch';
import type { Store } from '../db/store';
import { fromJson } from '../db/tables/columns';
import { findIds } from '../textIndex/engines';

/** By `queryKey`. They come from the match index, so a retagged article needs no reindexing. */
type FiledIds = Map<string, Int32Array>;

interface Hits {
  foundBy: SearchPage['foundBy'];
  /** The best hits first. No id is in two tiers. */
  tiers: Int32Array[];
}

/** Parts `ids` into those that `found` holds and the rest. */
function divide(ids: Int32Array, found: Int32Array): [inside: Int32Array, rest: Int32Array] {
  if (found.length === 0) return [found, ids];
  const [inside, rest] = [new Int32Array(found.length), new Int32Array(ids.length)];
  let held = 0;
  for (let at = 0, next = 0; at < ids.length; at += 1) {
    const id = ids[at]!;
    while (next < found.length - 1 && found[next]! < id) next += 1;
    if (found[next] === id) inside[held++] = id;
    else rest[at - held] = id;
  }
  return [inside.subarray(0, held), rest.subarray(0, ids.length - held)];
}

const isText = (query: Query): boolean => leavesOf(query).every(({ kind }) => kind === 'phrase');

async function evaluate(store: Store, query: Query, filed: FiledIds): Promise<Int32Array> {
  if (query.kind === 'filed') return filed.get(queryKey(query)) ?? new Int32Array();
  if (query.kind === 'phrase' || isText(query)) return findIds(store, query);
  const { kind } = query;
  const text = kind === 'without' ? [] : query.parts.filter(isText);
  const rest = query.parts.filter((part) => !text.includes(part));
  const [first, ...others] = text.length ? [(kind === 'all' ? allOf : anyOf)(text), ...rest] : rest;
  let ids = await evaluate(store, first!, filed);
  for (const part of others) {
    if (ids.length === 0 && kind !== 'any') break;
    ids = new Int32Array(mergeRising(kind, ids, await evaluate(store, part, filed)));
  }
  return ids;
}

/** Parts the hits into those that hold the query in their title, in their text, or only by a tag. */
async function toTiers(
  store: Store,
  query: Query,
  ids: Int32Array,
  title: Query,
): Promise<Int32Array[]> {
  if (ids.length < 2) return [ids];
  const inText = mapWanted(query, (leaf) => (leaf.kind === 'phrase' ? leaf : NOTHING));
  const inTitle = mapWanted(inText, (leaf) =>
    leaf.kind === 'phrase' && leaf.fields.includes('title')
      ? { ...leaf, fields: ['title'] }
      : NOTHING,
  );
  const tiers = [];
  let rest = ids;
  for (const better of isText(query) ? [title, inTitle] : [title, inTitle, inText]) {
    if (rest.length === 0 || isNothing(better)) continue;
    const [tier, others] = divide(rest, await findIds(store, better));
    tiers.push(tier);
    rest = others;
  }
  return [...tiers, rest];
}

async function findIdentified({ db }: Store, identifiers: Identifier[]): Promise<Int32Array> {
  if (identifiers.length === 0) return new Int32Array();
  const rows = await db
    .selectFrom('articles')
    .select(['id', 'mergedInto', 'doi', 'pmid', 'pmcid'])
    .where((eb) => eb.or(identifiers.map(({ kind, values }) => eb(kind, 'in', values))))
    .execute();
  const ids = identified(rows, identifiers).map((row) => row.mergedInto ?? row.id);
  return new Int32Array(new Set(ids)).sort();
}

const MOST_CLUES = 10;
const MOST_CANDIDATES = 100;

/** Reads the articles that hold most of a citation's longest words, rare ones counting for more. */
async function findCited(store: Store, citation: Citation): Promise<Int32Array> {
  const clues = [...new Set(citation.words.filter((word) => !/^\d/.test(word)))]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_CLUES);
  const scores = new Map<number, number>();
  for (const clue of new Set([citation.words[0]!, ...clues])) {
    const ids = await findIds(store, phrase(['title', 'authors'], [clue]));
    for (const id of ids) scores.set(id, (scores.get(id) ?? 0) + 1 / Math.log(ids.length + 1));
  }
  const candidates = [...scores].sort((a, b) => b[1] - a[1]).slice(0, MOST_CANDIDATES);
  if (candidates.length === 0) return new Int32Array();
  const rows = await store.db
    .selectFrom('articles')
    .select(['id', 'title', 'authors'])
    .where('mergedInto', 'is', null)
    .where(
      'id',
      'in',
      candidates.map(([id]) => id),
    )
    .execute();
  const articles = rows.map((row) => ({ ...row, authors: fromJson(row.authors) }));
  return Int32Array.from(cited(articles, citation), ({ id }) => id).sort();
}

export async function findHits(store: Store, search: Search, filed: FiledIds): Promise<Hits> {
  const named = await findIdentified(store, search.identifiers);
  const [, whole] = divide(await evaluate(store, search.whole, filed), named);
  if (named.length + whole.length > 0) {
    const tiers = [named, ...(await toTiers(store, search.whole, whole, search.title))];
    return { foundBy: named.length > 0 ? 'reference' : 'words', tiers };
  }
  const loose = await evaluate(store, search.loose, filed);
  if (loose.length > 0)
    return { foundBy: 'guess', tiers: await toTiers(store, search.loose, loose, NOTHING) };
  const ids = search.citation ? await findCited(store, search.citation) : loose;
  return { foundBy: ids.length > 0 ? 'reference' : 'words', tiers: [ids] };
}
