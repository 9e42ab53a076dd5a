import { getArticles } from '../../../types/api/articles';
import { libraryIn } from '../../articles/articleLibrary';
import { hasCard } from '../../articles/feedList';
import { savedList } from '../../articles/savedEntries';
import { inTurns } from '../inTurns';
import type { AppThunk, RootState } from '../rootState';
import { articlesHeld } from './articlesSlice';

// Few enough that reading one batch does not stall a scrolling list.
const BATCH = 20;

function batches(ids: string[]): string[][] {
  const length = Math.ceil(ids.length / BATCH);
  return Array.from({ length }, (_, index) => ids.slice(index * BATCH, (index + 1) * BATCH));
}

/** What must open offline: every saved article, then those of the cached feed. */
function wantedOffline({ saved, feed }: RootState): { id: string; revision: number }[] {
  return [
    ...savedList(saved.entries).map(({ articleId, revision }) => ({ id: articleId, revision })),
    ...(feed.cached?.items.filter(hasCard) ?? []),
  ];
}

/** Brings articles from the device's storage into memory, the first ones first. */
export const readLibrary =
  (ids: string[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { platform }) => {
    const { owner } = getState().session;
    for (const batch of batches(ids)) {
      const articles = await libraryIn(platform.articleStorage)
        .get(batch)
        .catch(() => []);
      if (getState().session.owner !== owner) return;
      if (articles.length > 0) dispatch(articlesHeld(articles));
    }
  };

/**
 * Drops what is no longer wanted offline, and fetches what is missing or out of date. When the
 * device's storage fails, saved articles still reach memory, and the next call tries again.
 */
export const stockLibrary = inTurns(async (dispatch, getState, { call, platform }) => {
  const library = libraryIn(platform.articleStorage);
  const wanted = wantedOffline(getState());
  const lacking = await library
    .keepOnly(() => new Set(wantedOffline(getState()).map(({ id }) => id)))
    .then(() => library.lacking(wanted))
    .catch(() => Object.keys(getState().saved.entries));
  for (const batch of batches([...new Set(lacking)])) {
    const result = await call(getArticles, { query: { ids: batch.join(',') } });
    if (!result.ok) return;
    const { articles, saved } = getState();
    const inUse = result.data.items.filter(({ id }) => articles.byId[id] ?? saved.entries[id]);
    if (inUse.length > 0) dispatch(articlesHeld(inUse));
    await library.put(result.data.items).catch(console.warn);
  }
});

export const emptyLibrary =
  (): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { platform }) =>
    libraryIn(platform.articleStorage)
      .keepOnly(() => new Set())
      .catch(console.warn);
