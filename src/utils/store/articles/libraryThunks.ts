import { getArticles, type ArticleDetail } from '../../../types/api/articles';
import { libraryIn } from '../../articles/articleLibrary';
import { isWhole } from '../../articles/knownArticle';
import { savedList } from '../../articles/savedEntries';
import { inTurns } from '../inTurns';
import type { AppThunk, RootState } from '../rootState';
import { articlesHeld } from './articlesSlice';

// Few enough that reading one batch does not stall a scrolling list.
const BATCH = 20;

/** What must open offline: every saved article, then those of the cached feed. */
function wantedOffline({ saved, feed }: RootState): { id: string; revision: number }[] {
  return [
    ...savedList(saved.entries).map(({ articleId, revision }) => ({ id: articleId, revision })),
    ...(feed.cached?.items ?? []),
  ];
}

/** Brings articles from the device's storage into memory, the first ones first. */
export const readLibrary =
  (ids: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform }) => {
    const { owner } = getState().session;
    for (const left = [...ids]; left.length > 0;) {
      const articles = await libraryIn(platform.articleStorage)
        .get(left.splice(0, BATCH))
        .catch(() => []);
      if (getState().session.owner !== owner) return;
      // A whole article in memory may have learnt from a newer card, such as that it is retracted.
      const { byId } = getState().articles;
      const news = articles.filter(
        ({ id, revision }) => !isWhole(byId[id]) || byId[id].revision < revision,
      );
      if (news.length > 0) dispatch(articlesHeld(news));
    }
  };

/** Hands over each batch as it comes, and stops at the first that fails. */
export const fetchArticles =
  (ids: string[], take: (articles: ArticleDetail[]) => unknown): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { call }) => {
    for (const left = [...new Set(ids)]; left.length > 0;) {
      const result = await call(getArticles, { query: { ids: left.splice(0, BATCH).join(',') } });
      if (!result.ok) return;
      await take(result.data.items);
    }
  };

/**
 * Drops what is no longer wanted offline, and fetches what is missing or out of date. When the
 * device's storage fails, saved articles still reach memory, and the next call tries again.
 */
export const stockLibrary = inTurns(async (dispatch, getState, { platform }) => {
  const library = libraryIn(platform.articleStorage);
  const wanted = wantedOffline(getState());
  const lacking = await library
    .keepOnly(() => new Set(wantedOffline(getState()).map(({ id }) => id)))
    .then(() => library.lacking(wanted))
    .catch(() => Object.keys(getState().saved.entries));
  await dispatch(
    fetchArticles(lacking, (fetched) => {
      const { articles, saved } = getState();
      const inUse = fetched.filter(({ id }) => articles.byId[id] ?? saved.entries[id]);
      if (inUse.length > 0) dispatch(articlesHeld(inUse));
      return library.put(fetched).catch(console.warn);
    }),
  );
});

export const emptyLibrary =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { platform }) =>
    libraryIn(platform.articleStorage)
      .keepOnly(() => new Set())
      .catch(console.warn);
