import { createSelector } from '@reduxjs/toolkit';
import type { Filters } from '../types/api/catalog';
import type { CardContext } from '../utils/articles/toCardData';
import { acceptedIds } from '../utils/matching/criteria';
import { selectCatalog } from '../utils/store/catalog/catalogSlice';
import { selectFeedQuery } from '../utils/store/feed/feedSlice';
import { selectLanguage } from '../utils/store/session/selectLanguage';
import { useAppSelector } from './useAppStore';

/** Null until this device has loaded it once. */
export function useCatalog(): Filters | null {
  return useAppSelector(selectCatalog);
}

const selectCardContext = createSelector(
  [selectCatalog, selectLanguage, selectFeedQuery],
  (catalog, language, query): CardContext => {
    const ticked = query?.filter.interests.flatMap(({ topicIds }) => topicIds) ?? [];
    return { catalog, language, ownTopics: catalog && acceptedIds(ticked, catalog, 'topic') };
  },
);

/** The same object for every card, until the catalog, the language or the choices change. */
export function useCardContext(): CardContext {
  return useAppSelector(selectCardContext);
}
