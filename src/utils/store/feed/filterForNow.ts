import type { Selection } from '../../../types/api/selection';
import { selectionKey } from '../../matching/selection';
import { selectSelection } from '../preferences/preferencesSlice';
import type { AppThunk } from '../rootState';
import { feedChanged } from './feedSlice';

/** A filter that ticks the same as the saved preferences is no filter. */
export const filterForNow =
  (selection: Selection | null): AppThunk =>
  (dispatch, getState) => {
    const saved = selectSelection(getState());
    const same = selection && saved && selectionKey(selection) === selectionKey(saved);
    dispatch(feedChanged({ temporary: same ? null : selection }));
  };
