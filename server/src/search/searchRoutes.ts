import { availableParallelism } from 'node:os';
import type { RouteInput } from '../../../src/types/api/route';
import { getSearch, LENGTH_RULE, postSearch, type SearchPage } from '../../../src/types/api/search';
import type { Selection } from '../../../src/types/api/selection';
import { tickedGroups, toSelection, withIds } from '../../../src/utils/matching/selection';
import { leavesOf, queryKey } from '../../../src/utils/text/query';
import { readSearch } from '../../../src/utils/text/readSearch';
import { intersect, type Bits } from '../articles/matchIndex/bits';
import type { OpenIndex } from '../articles/matchIndex/openIndex';
import type { Context } from '../db/store';
import type { Json } from '../db/tables/columns';
import type { Api, Reader } from '../http/api';
import { checkedSelection } from '../preferences/checkedFilter';
import { loadPreferences } from '../preferences/preferenceStore';
import { Refusal } from '../runtime/errors';
import { openThreads } from '../textIndex/threads';
import { listArticles } from './ranking';
import type * as SearchWorker from './search.worker';

type Asked = Omit<RouteInput<typeof postSearch>['body'], 'selection'>;

// One core is left to the main thread. Each further thread takes some 30 MB.
const THREADS = Math.min(Math.max(availableParallelism() - 1, 1), 3);

/** Gives the function that ends its threads. */
export function addSearchRoutes(
  api: Api,
  { store, config }: Context,
  openIndex: OpenIndex,
): () => Promise<void> {
  const threads = openThreads<typeof SearchWorker>('search', config, THREADS);

  async function answer(
    asked: Asked,
    sent: Partial<Selection>,
    reader: Reader,
  ): Promise<Json<SearchPage>> {
    const lang = asked.lang ?? (await loadPreferences(store.db, reader.id)).locale;
    const index = await openIndex();
    const { catalog } = index;
    const filters = checkedSelection(sent, catalog);
    if (!asked.q && tickedGroups(filters).length === 0) throw new Refusal('invalid', LENGTH_RULE);

    const within = (selection: Selection): Bits =>
      intersect([index.select(selection), index.live], index.versions.length);
    const search = asked.q ? readSearch(asked.q, asked.scope, catalog) : null;
    const filed = new Map<string, Bits>();
    for (const leaf of search ? leavesOf(search.whole) : []) {
      if (leaf.kind === 'filed' && !filed.has(queryKey(leaf)))
        filed.set(queryKey(leaf), within(withIds(toSelection({}), leaf.group, [leaf.id])));
    }
    const task = { search, articles: listArticles(index), passing: within(filters), filed };
    return threads.run('findPage', { ...task, page: asked.page, lang });
  }

  api.on(getSearch, ({ query, caller }) => answer(query, query, caller));
  api.on(postSearch, ({ body, caller }) => answer(body, body.selection, caller));
  return threads.close;
}
