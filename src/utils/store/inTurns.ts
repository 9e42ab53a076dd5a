import type { AppThunk, Services } from './rootState';

type Work = AppThunk<Promise<void>>;

/** A thunk that never overlaps itself. All calls made while it runs share the one next run. */
export function inTurns(work: Work): () => Work {
  const lanes = new WeakMap<Services, { last: Promise<void>; started: boolean }>();
  return () => (dispatch, _getState, services) => {
    const previous = lanes.get(services);
    if (previous && !previous.started) return previous.last;
    const start = (): Promise<void> => {
      lane.started = true;
      return dispatch(work);
    };
    const lane = { last: (previous?.last ?? Promise.resolve()).then(start, start), started: false };
    lanes.set(services, lane);
    return lane.last;
  };
}
