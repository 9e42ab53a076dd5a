import type { KnownArticle } from '../utils/articles/knownArticle';
import { isSaved } from '../utils/articles/savedEntries';
import { saveArticle, unsaveArticle, type SaveOutcome } from '../utils/store/saved/savedThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';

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
