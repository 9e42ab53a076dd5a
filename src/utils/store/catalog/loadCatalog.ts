import { getFilters } from '../../../types/api/catalog';
import type { AppThunk } from '../rootState';
import { catalogFailureSet, catalogReceived, selectCatalog } from './catalogSlice';

/** An unchanged catalog keeps its identity, on which every index and row built from it rests. */
export const loadCatalog =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call }) => {
    dispatch(catalogFailureSet(null));
    const result = await call(getFilters, {});
    if (!result.ok) {
      if (result.kind !== 'cancelled') dispatch(catalogFailureSet(result.kind));
    } else if (JSON.stringify(result.data) !== JSON.stringify(selectCatalog(getState()))) {
      dispatch(catalogReceived(result.data));
    }
  };
