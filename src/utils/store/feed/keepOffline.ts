import { articleCardSchema, type ArticleCard } from '../../../types/api/articles';
import { MOST_STATES_PER_CALL, queryFeed, queryStates } from '../../../types/api/feed';
import type { CallResult } from '../../../types/client';
import { cutToFit, fillsCache, fitsCache } from '../../articles/cachedFeed';
import { toTeaser } from '../../articles/chooseSummary';
import { appendPage, sameQuery, toFeedList, type FeedList } from '../../articles/feedList';
import { withReadChange } from '../../articles/feedReads';
import { fetchArticles, stockLibrary } from '../articles/libraryThunks';
import { inTurns } from '../inTurns';
import { askAfterReads } from '../reads/readsSlice';
import type { AppThunk } from '../rootState';
import { feedActions, selectOwnQuery } from './feedSlice';

const PAGE_SIZE = 100;

/** Brings the cache up to the server's latest answer, whatever the screen is narrowed to. */
const fillCache =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call, now }) => {
    const [query, { cached, visit }] = [selectOwnQuery(getState()), getState().feed];
    if (!query || !visit.answer) return;
    const { since, asOf } = visit.answer;
    const isCurrent =
      sameQuery(cached?.query, query) && cached?.asOf === asOf && cached.since === since;
    if (isCurrent && fillsCache(cached, now().getTime())) return;

    const body = { filter: query.filter, lang: query.language, since, limit: PAGE_SIZE };
    async function loadPages(list?: FeedList): Promise<CallResult<FeedList>> {
      const result = await call(queryFeed, {
        body: { ...body, cursor: list?.nextCursor ?? undefined },
      });
      if (!result.ok) return result;
      const longer = list ? appendPage(list, result.data) : toFeedList(query!, result.data);
      if (!fitsCache(longer)) return { ok: true, data: list ?? cutToFit(longer) };
      const done =
        fillsCache(longer, now().getTime()) || longer.items.length === list?.items.length;
      return done ? { ok: true, data: longer } : loadPages(longer);
    }

    const [result, unheard] = await dispatch(askAfterReads(() => loadPages()));
    const {
      shown,
      visit: { answer },
    } = getState().feed;
    // A restore is for the next request of the screen to notice, which needs the old cache.
    if (!result.ok || result.data.status.historyId !== shown?.status.historyId) return;
    if (answer?.since !== since || !sameQuery(query, selectOwnQuery(getState()))) return;
    const at = now().getTime();
    const list = unheard.reduce((each, change) => withReadChange(each, change, at), result.data);
    dispatch(feedActions.cacheFilled(list));
  };

/** A refresh brings only the first page, and any card beyond it may have been retracted or read. */
const checkCards =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call }) => {
    const { shown, cached } = getState().feed;
    const held = [...(shown?.items ?? []), ...(cached?.items ?? [])];
    const language = selectOwnQuery(getState())?.language ?? 'en';
    for (const left = [...new Set(held.map(({ id }) => id))]; left.length > 0;) {
      const articleIds = left.splice(0, MOST_STATES_PER_CALL);
      const [result, unheard] = await dispatch(
        askAfterReads(() => call(queryStates, { body: { articleIds } })),
      );
      if (!result.ok) return;
      const states = new Map(result.data.items.map((state) => [state.id, state]));
      const settled = result.data.items.filter(({ id }) =>
        unheard.every((change) => change.kind === 'mark' && change.articleId !== id),
      );
      const read = Object.fromEntries(settled.map((state) => [state.id, state.read]));
      const gone = articleIds.filter((id) => !states.has(id));
      dispatch(feedActions.cardsChecked({ cards: [], read, gone }));

      const revised = held.filter(({ id, revision }) => (states.get(id)?.revision ?? 0) > revision);
      await dispatch(
        fetchArticles(
          revised.map(({ id }) => id),
          (articles) => {
            const cards = articles.map((article): ArticleCard =>
              articleCardSchema.parse({ ...article, teaser: toTeaser(article, language) }),
            );
            dispatch(feedActions.cardsChecked({ cards, read: {}, gone: [] }));
          },
        ),
      );
    }
  };

/** Follows each load of the feed's top: the cards that the device holds, then their articles. */
export const keepOffline = inTurns(async (dispatch) => {
  await dispatch(fillCache());
  await dispatch(checkCards());
  void dispatch(stockLibrary());
});
