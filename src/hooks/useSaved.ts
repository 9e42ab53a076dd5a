import { useCallback, useEffect, useMemo, useState } from 'react';
import type { KnownArticle } from '../utils/articles/knownArticle';
import { isSaved, savedList } from '../utils/articles/savedEntries';
import {
  loadSaved,
  saveArticle,
  unsaveArticle,
  type SaveOutcome,
} from '../utils/store/saved/savedThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface Saved {
  /** Newest save first. */
  articles: KnownArticle[];
  /** `unknown`: there is nothing to show, and no telling that nothing is saved. */
  state: 'loading' | 'ready' | 'unknown';
  /** Saved, but neither on the device nor to be had from the server just now. */
  missing: number;
  reload: () => Promise<void>;
}

/** The saved list, which is brought up to date whenever it becomes `visible`. */
export function useSaved(visible: boolean): Saved {
  const dispatch = useAppDispatch();
  const { entries, known } = useAppSelector((state) => state.saved);
  const byId = useAppSelector((state) => state.articles.byId);
  const [failed, setFailed] = useState(false);
  const reload = useCallback(
    () => dispatch(loadSaved()).then((complete) => setFailed(!complete)),
    [dispatch],
  );
  useEffect(() => {
    if (visible) void reload();
  }, [visible, reload]);

  const list = useMemo(() => savedList(entries), [entries]);
  const articles = useMemo(
    () => list.flatMap((entry) => byId[entry.articleId] ?? []),
    [list, byId],
  );
  const nothingSaved = known && list.length === 0;
  return {
    articles,
    state: articles.length > 0 || nothingSaved ? 'ready' : failed ? 'unknown' : 'loading',
    missing: failed ? list.length - articles.length : 0,
    reload,
  };
}

interface Saving {
  saved: boolean;
  save: (savedAt?: string) => Promise<SaveOutcome>;
  /** Gives the `savedAt` with which `save` puts the article back in its place. */
  unsave: () => string | undefined;
}

export function useSaving(article: KnownArticle): Saving {
  const dispatch = useAppDispatch();
  return {
    saved: useAppSelector((state) => isSaved(state.saved.entries[article.id])),
    save: (savedAt) => dispatch(saveArticle(article, savedAt)),
    unsave: () => dispatch(unsaveArticle(article)),
  };
}
