import { availableParallelism } from 'node:os';
import type { FastifyRequest } from 'fastify';
import type { Catalog } from '../../../src/types/api/catalog';
import type { Language } from '../../../src/types/api/common';
import type { RouteInput } from '../../../src/types/api/route';
import {
  getSearch,
  LENGTH_RULE,
  postSearch,
  RESULTS_PER_PAGE,
  type SearchPage,
} from '../../../src/types/api/search';
import type { Selection } from '../../../src/types/api/selection';
import { tickedGroups, toSelection, withIds } from '../../../src/utils/matching/selection';
import { leavesOf, queryKey, type Filed } from '../../../src/utils/text/query';
import { readSearch } from '../../../src/utils/text/readSearch';
import { checkedSelection } from '../articles/checkedSelection';
import type { MatchIndex } from '../articles/matchIndex/matchIndex';
import type { OpenIndex } from '../articles/matchIndex/openIndex';
import type { Context } from '../db/context';
import type { Api, Reader } from '../http/api';
import { takeTurn } from '../http/callerLimits';
import { loadPreferences } from '../preferences/preferenceStore';
import { Refusal } from '../runtime/refusal';
import { openThreads } from '../textIndex/threads';
import { Ranking } from './ranking';
import type * as SearchWorker from './search.worker';

type Asked = Omit<RouteInput<typeof postSearch>['body'], 'selection'>;

// One core is left to the main thread. Each further thread takes some 25 MB.
const THREADS = Math.min(Math.max(availableParallelism() - 1, 1), 3);

function labelOf({ group, id }: Filed, catalog: Catalog, lang: Language): string {
  if (group === 'journal') return catalog.journals.find((one) => one.id === id)!.abbreviation;
  return catalog.options.find((one) => one.groupId === group && one.id === id)!.shortLabels[lang];
}

/** Gives the function that ends its threads. */
export function addSearchRoutes(
  api: Api,
  { store, config }: Context,
  openIndex: OpenIndex,
): () => Promise<void> {
  const threads = openThreads<typeof SearchWorker>('search', config, THREADS);
  const rankings = new WeakMap<MatchIndex, Ranking>();

  async function answer(
    asked: Asked,
    sent: Partial<Selection>,
    reader: Reader,
    request: FastifyRequest,
  ): Promise<SearchPage> {
    const index = await openIndex();
    const { catalog } = index;
    const ranking = rankings.get(index) ?? new Ranking(index);
    rankings.set(index, ranking);
    const filters = checkedSelection(sent, catalog);
    if (!asked.q && tickedGroups(filters).length === 0) throw new Refusal('invalid', LENGTH_RULE);
    const lang = asked.lang ?? (await loadPreferences(store.db, reader.id)).locale;

    const search = readSearch(asked.q, asked.scope, catalog);
    const filed = new Map<string, Int32Array>();
    for (const leaf of leavesOf(search.whole)) {
      if (leaf.kind !== 'filed' || filed.has(queryKey(leaf))) continue;
      filed.set(queryKey(leaf), ranking.idsWithin(withIds(toSelection({}), leaf.group, [leaf.id])));
    }
    const { foundBy, tiers } = asked.q
      ? await threads.run('find', { search, filed })
      : { foundBy: 'words' as const, tiers: [ranking.idsWithin(filters)] };

    await takeTurn(request);
    const end = asked.page * RESULTS_PER_PAGE;
    const { ids, total } = ranking.page(tiers, filters, end - RESULTS_PER_PAGE, end);
    const query = foundBy === 'words' ? search.whole : search.loose;
    const label = (one: Filed): string => labelOf(one, catalog, lang);
    return {
      items: ids.length > 0 ? await threads.run('loadItems', { ids, query, lang }) : [],
      total,
      foundBy,
      problem: asked.q && foundBy !== 'reference' ? search.problem : null,
      filedUnder: foundBy === 'reference' ? [] : [...new Set(search.named.map(label))],
      related:
        foundBy === 'reference'
          ? []
          : search.related.map((one) => ({ group: one.group, id: one.id, label: label(one) })),
    };
  }

  api.on(getSearch, ({ query, caller, request }) => answer(query, query, caller, request));
  api.on(postSearch, ({ body, caller, request }) => answer(body, body.selection, caller, request));
  return threads.close;
}
