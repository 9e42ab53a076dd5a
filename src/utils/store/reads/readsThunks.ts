import { putVisit } from '../../../types/api/feed';
import { deleteSweep, MOST_READS_PER_CALL, putReads, putSweep } from '../../../types/api/reads';
import type { CallResult } from '../../../types/client';
import { inTurns } from '../inTurns';
import type { AppThunk } from '../rootState';
import { articleRead, readsSent, selectReadHere, sweepSent, visitSent } from './readsSlice';

// What the server rejects it will always reject, and it must not hold up the rest.
const isSettled = (result: CallResult<unknown>): boolean => result.ok || result.kind === 'rejected';

/** Sends the reads, the sweeps and the visit that the server lacks. */
export const sendReads = inTurns(async (dispatch, getState, { call }) => {
  while (getState().reads.unsent.length > 0) {
    const articleIds = getState().reads.unsent.slice(0, MOST_READS_PER_CALL);
    if (!isSettled(await call(putReads, { body: { articleIds } }))) return;
    dispatch(readsSent(articleIds));
  }
  for (const sweep of getState().reads.unsentSweeps) {
    const [params, body] = [{ id: sweep.id }, sweep.body];
    const result = await (body ? call(putSweep, { params, body }) : call(deleteSweep, { params }));
    if (!isSettled(result)) return;
    dispatch(sweepSent(sweep));
  }
  const { visit } = getState().reads;
  if (!visit || visit.sent) return;
  const { asOf } = visit;
  if (isSettled(await call(putVisit, { body: { asOf } }))) dispatch(visitSent(asOf));
});

export const markRead =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    if (selectReadHere(getState()).has(id)) return;
    dispatch(articleRead(id));
    void dispatch(sendReads());
  };
