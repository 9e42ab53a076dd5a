import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import type { Problem } from '../types/api/preferences';
import type { FeedFilter, Interest, Mutes, Selection } from '../types/api/selection';
import { describeFilter, interestName } from '../utils/filters/describeSelection';
import { filterEdits, findNewProblem, takeBack } from '../utils/filters/editInterests';
import { toFilter } from '../utils/matching/selection';
import { selectCatalog } from '../utils/store/catalog/catalogSlice';
import { choicesSaved, selectChoices } from '../utils/store/preferences/preferencesSlice';
import { saveEdits } from '../utils/store/preferences/syncPreferences';
import type { AppThunk } from '../utils/store/rootState';
import { selectLanguage } from '../utils/store/session/selectLanguage';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useCatalog } from './useCatalog';
import { useLanguage } from './useLanguage';

export interface NamedInterest extends Interest {
  /** The reader's name for it, or else one made of what it holds. */
  label: string;
}

const selectNamed = createSelector(
  selectChoices,
  selectCatalog,
  selectLanguage,
  (filter, catalog, language) =>
    filter &&
    catalog && {
      muted: filter.muted,
      interests: filter.interests.map((interest) => ({
        ...interest,
        label: interestName(interest, catalog, language),
      })),
    },
);

/** The reader's interests, at least one, and mutes. Null until they and the catalog are known. */
export function useInterests(): { interests: NamedInterest[]; muted: Mutes } | null {
  return useAppSelector(selectNamed);
}

/** The same without labels, as the rule and the server take it. It includes unsent edits. */
export function useSavedFilter(): FeedFilter | null {
  return useAppSelector(selectChoices);
}

/** One line for a whole filter; empty until it and the catalog are known. */
export function useFilterSummary(filter: FeedFilter | null): string {
  const catalog = useCatalog();
  const language = useLanguage();
  return useMemo(
    () => (filter && catalog ? describeFilter(filter, catalog, language) : ''),
    [filter, catalog, language],
  );
}

/** "Epilepsy, Stroke · RCT · All journals". */
export function useSelectionSummary(selection: Selection | null): string {
  return useFilterSummary(useMemo(() => selection && toFilter(selection), [selection]));
}

type Saved = { undo: () => void } | { problem: Problem };

/** Saves what differs between two filters, unless it cannot stand. `whole` ends a temporary filter. */
export function useSaveFilter(): (before: FeedFilter, after: FeedFilter, whole?: boolean) => Saved {
  const dispatch = useAppDispatch();
  const catalog = useCatalog();
  return (before, after, whole) => {
    const problem = catalog && findNewProblem(before, after, catalog);
    if (problem) return { problem };
    dispatch(saveEdits(filterEdits(before, after)));
    if (whole) dispatch(choicesSaved());
    const undo: AppThunk = (_, getState) => {
      const now = selectChoices(getState());
      if (now) dispatch(saveEdits(filterEdits(now, takeBack(now, before, after))));
    };
    return { undo: () => dispatch(undo) };
  };
}
