import pLimit, { type LimitFunction } from 'p-limit';
import type { AppThunk, Services } from './rootState';

type Work = AppThunk<Promise<void>>;

/** A thunk that never overlaps itself. All calls made while it runs share the one next run. */
export function inTurns(work: Work): () => Work {
  const queues = new WeakMap<Services, { inTurn: LimitFunction; next?: Promise<void> }>();
  return () => (dispatch, _getState, services) => {
    const queue = queues.get(services) ?? { inTurn: pLimit(1) };
    queues.set(services, queue);
    return (queue.next ??= queue.inTurn(() => {
      queue.next = undefined;
      return dispatch(work);
    }));
  };
}
