import { getSaved, MOST_SAVED_ARTICLES, putSaved } from '../../../types/api/saved';
import { libraryIn } from '../../articles/articleLibrary';
import { isWhole, type KnownArticle } from '../../articles/knownArticle';
import { pendingEntry, savedList, unsentChanges } from '../../articles/savedEntries';
import { articlesHeld } from '../articles/articlesSlice';
import { readLibrary, stockLibrary } from '../articles/libraryThunks';
import { inTurns } from '../inTurns';
import type { AppThunk } from '../rootState';
import { savedChanged, savedSynced } from './savedSlice';

/** Sends what is pending and takes the server's list. Turns keep its replies in order. */
export const syncSaved = inTurns(async (dispatch, getState, { call, now }) => {
  const before = getState().saved.entries;
  let changes = unsentChanges(getState().saved.entries);
  if (changes.length === 0) {
    const result = await call(getSaved, {});
    if (!result.ok) return;
    dispatch(savedSynced({ taken: [], items: result.data.items }));
  }
  while (changes.length > 0) {
    const result = await call(putSaved, { body: { changes, sentAt: now().toISOString() } });
    if (!result.ok) return;
    const { items, refusedIds } = result.data;
    const taken = changes.filter(({ articleId }) => !refusedIds.includes(articleId));
    dispatch(savedSynced({ taken, items }));
    changes = refusedIds.length > 0 ? [] : unsentChanges(getState().saved.entries);
  }
  // What another device saved may be in the library already, as part of the cached feed.
  const changed = savedList(getState().saved.entries).filter(
    ({ articleId, revision }) => before[articleId]?.revision !== revision,
  );
  await dispatch(readLibrary(changed.map(({ articleId }) => articleId)));
  void dispatch(stockLibrary());
});

const readSavedFromDevice = (): AppThunk<Promise<void>> => (dispatch, getState) => {
  const { saved, articles } = getState();
  const ids = savedList(saved.entries).map(({ articleId }) => articleId);
  return dispatch(readLibrary(ids.filter((id) => !isWhole(articles.byId[id]))));
};

/**
 * Brings the saved articles into memory: the device's copies first, then what the server adds.
 * Tells whether they are all there.
 */
export const loadSaved = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  await Promise.all([dispatch(readSavedFromDevice()), dispatch(syncSaved())]);
  await dispatch(stockLibrary());
  const { saved, articles } = getState();
  return saved.known && savedList(saved.entries).every(({ articleId }) => articles.byId[articleId]);
};

export type SaveOutcome = 'saved' | 'listFull' | 'notOnDevice';

/** `savedAt` puts it back in the place that it had before a removal. */
export const saveArticle =
  (article: KnownArticle, savedAt?: string): AppThunk<Promise<SaveOutcome>> =>
  async (dispatch, getState, { platform, now }) => {
    if (savedList(getState().saved.entries).length >= MOST_SAVED_ARTICLES) return 'listFull';
    const change = { articleId: article.id, saved: true, at: now().toISOString(), savedAt };
    dispatch(articlesHeld([article]));
    dispatch(savedChanged(pendingEntry(change, article.revision)));
    const stored = libraryIn(platform.articleStorage).put([
      getState().articles.byId[article.id] ?? article,
    ]);
    void dispatch(syncSaved());
    return stored.then(
      () => 'saved',
      () => 'notOnDevice',
    );
  };

/** Gives the `savedAt` that an undo needs. */
export const unsaveArticle =
  ({ id, revision }: KnownArticle): AppThunk<string | undefined> =>
  (dispatch, getState, { now }) => {
    const savedAt = getState().saved.entries[id]?.savedAt;
    const change = { articleId: id, saved: false, at: now().toISOString() };
    dispatch(savedChanged(pendingEntry(change, revision)));
    void dispatch(syncSaved());
    return savedAt;
  };
