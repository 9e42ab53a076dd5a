import { getArticle } from '../../../types/api/articles';
import type { CallResult } from '../../../types/client';
import { isWhole } from '../../articles/knownArticle';
import type { AppThunk } from '../rootState';
import { articlesHeld } from './articlesSlice';
import { readLibrary } from './libraryThunks';

/**
 * Shows the device's copy at once and asks the server all the same, since the article may have been
 * retracted or translated. Gives the id that it has now, which differs for a merged duplicate.
 */
export const loadArticle =
  (id: string): AppThunk<Promise<CallResult<string>>> =>
  async (dispatch, getState, { call }) => {
    const fromDevice = dispatch(readLibrary(isWhole(getState().articles.byId[id]) ? [] : [id]));
    const result = await call(getArticle, { params: { id } });
    if (!result.ok) return fromDevice.then(() => result);
    dispatch(articlesHeld([result.data]));
    return { ok: true, data: result.data.id };
  };
