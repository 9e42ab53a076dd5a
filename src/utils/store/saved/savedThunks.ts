import {
  getSaved,
  MOST_SAVED_ARTICLES,
  putSaved,
  type SavedChange,
} from '../../../types/api/saved';
import { libraryIn } from '../../articles/articleLibrary';
import { isWhole, type KnownArticle } from '../../articles/knownArticle';
import { pendingEntry, savedList, unsentChanges } from '../../articles/savedEntries';
import { articlesHeld } from '../articles/articlesSlice';
import { readLibrary, stockLibrary } from '../articles/libraryThunks';
import { inTurns } from '../inTurns';
import type { AppThunk, Feature } from '../rootState';
import {
  countUnsentSaves,
  savedChanged,
  savedSlice,
  savedSynced,
  type SavedState,
} from './savedSlice';

/** Sends what is pending and takes the server's list. Turns keep its replies in order. */
export const syncSaved = inTurns(async (dispatch, getState, { call, now }) => {
  const before = getState().saved.entries;
  const sent = new Set<SavedChange>();
  const unsent = (): SavedChange[] => unsentChanges(getState().saved.entries, sent);
  if (unsent().length === 0) {
    const result = await call(getSaved, {});
    if (!result.ok) return;
    dispatch(savedSynced({ ...result.data, taken: [] }));
  }
  for (let batch = unsent(); batch.length > 0; batch = unsent()) {
    const held = (): Record<string, KnownArticle | undefined> => getState().articles.byId;
    await dispatch(
      readLibrary(batch.map(({ articleId }) => articleId).filter((id) => !held()[id])),
    );
    const changes = batch.map((change) => {
      const { pmid, doi } = held()[change.articleId] ?? {};
      return { ...change, ...(pmid ? { pmid } : { doi }) };
    });
    const result = await call(putSaved, { body: { changes, sentAt: now().toISOString() } });
    if (!result.ok) return;
    for (const change of batch) sent.add(change);
    const taken = batch.filter(({ articleId }) => !result.data.refusedIds.includes(articleId));
    dispatch(savedSynced({ ...result.data, taken }));
  }
  // What another device saved may be in the library already, as part of the cached feed.
  const changed = savedList(getState().saved.entries).filter(
    ({ articleId, revision }) => before[articleId]?.revision !== revision,
  );
  await dispatch(readLibrary(changed.map(({ articleId }) => articleId)));
  void dispatch(stockLibrary());
});

export const savedFeature: Feature<SavedState> = {
  reducer: savedSlice.reducer,
  persist: { version: 1 },
  sync: syncSaved,
  unsynced: countUnsentSaves,
};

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
