import { workerData } from 'piscina';
import type { Language } from '../../../src/types/api/common';
import type { SearchItem } from '../../../src/types/api/search';
import { markHits } from '../../../src/utils/text/hits';
import type { Query } from '../../../src/utils/text/query';
import { loadCards } from '../articles/loadArticles';
import { cacheCatalog } from '../catalog/cacheCatalog';
import type { Context } from '../db/context';
import { connectStore } from '../db/openStore';
import { fromJson } from '../db/tables/columns';
import type { Config } from '../runtime/config';
import { findHits, type Hits, type HitsTask } from './findHits';

const store = await connectStore(workerData as Config);
const context = { store, catalog: cacheCatalog(store) } as Context;

export const find = (task: HitsTask): Promise<Hits> => findHits(store, task);

export async function loadItems(task: {
  ids: number[];
  query: Query;
  lang: Language;
}): Promise<SearchItem[]> {
  const cards = await loadCards(context, task.ids, task.lang);
  const texts = await store.db
    .selectFrom('articleTexts')
    .select(['articleId', 'abstract'])
    .where('articleId', 'in', task.ids)
    .execute();
  const abstracts = new Map(texts.map((row) => [String(row.articleId), fromJson(row.abstract)]));
  return cards.map((card) => ({
    ...card,
    ...markHits({ ...card, abstractSections: abstracts.get(card.id) }, task.query),
  }));
}
