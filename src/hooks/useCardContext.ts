import { createSelector } from '@reduxjs/toolkit';
import type { CardContext } from '../utils/articles/toCardData';
import { acceptedIds } from '../utils/matching/criteria';
import { selectCatalog } from '../utils/store/catalog/catalogSlice';
import { selectSelection } from '../utils/store/preferences/preferencesSlice';
import type { RootState } from '../utils/store/rootState';
import { selectLanguage } from '../utils/store/session/selectLanguage';
import { useAppSelector } from './useAppStore';

const selectCardContext = createSelector(
  selectCatalog,
  selectLanguage,
  (state: RootState) => state.feed.temporary ?? selectSelection(state),
  (catalog, language, selection): CardContext => ({
    catalog,
    language,
    ownTopics: catalog && selection && acceptedIds(selection.topicIds, catalog, 'topic'),
  }),
);

/** The same object for every card, until the catalog, language or selection changes. */
export function useCardContext(): CardContext {
  return useAppSelector(selectCardContext);
}
