import { getHealth } from '../../../types/api/health';
import type { AppThunk } from '../rootState';
import { healthReported } from './connectionSlice';

/** Learns whether the server can be reached, and whether it is a sample. */
export const checkHealth =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call }) => {
    const { server } = getState().connection;
    if (!server) return;
    const result = await call(getHealth, {});
    if (result.ok) dispatch(healthReported({ server, sample: result.data.sample }));
  };
