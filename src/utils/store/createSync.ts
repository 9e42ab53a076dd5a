import pLimit from 'p-limit';
import {
  checkHealth,
  heldUpChanged,
  problemChanged,
  selectOffline,
  selectProblem,
} from './connection/connectionSlice';
import type { AppDispatch, RootState, Services, Syncing, SyncReason } from './rootState';
import { selectSignedIn } from './session/sessionSlice';

const FIRST_RETRY_MS = 5_000;
const SLOWEST_RETRY_MS = 120_000;
/** How long a reader waits to hear whether their changes arrived. */
const PATIENCE_MS = 2_000;

interface Sync extends Pick<Services, 'sync' | 'countUnsynced' | 'sendUnsynced'> {
  /** To be called after each change of state. */
  watch: () => void;
  onConnectionChange: (connected: boolean) => void;
  stop: () => void;
}

/** The one trigger of every feature's `sync`, with retries while there is a problem or a change. */
export function createSync(
  features: Syncing[],
  { dispatch, getState }: { dispatch: AppDispatch; getState: () => RootState },
): Sync {
  const queues = features.map((feature) => ({ feature, inTurn: pLimit(1) }));
  let wasOffline = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_RETRY_MS;

  const unsynced = (feature: Syncing): number => feature.unsynced?.(getState()) ?? 0;
  const countUnsynced = (): number => features.reduce((sum, each) => sum + unsynced(each), 0);
  const needsRetry = (): boolean => selectProblem(getState()) !== null || countUnsynced() > 0;

  async function sync(reason: SyncReason): Promise<void> {
    const due = queues.filter(({ feature }) => reason !== 'retry' || unsynced(feature) > 0);
    const work = ({ sync: thunk }: Syncing): unknown =>
      thunk && selectSignedIn(getState()) && dispatch(thunk(reason));
    await Promise.all(due.map(({ feature, inTurn }) => inTurn(work, feature).catch(console.error)));
  }

  function sendUnsynced(): Promise<number> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(countUnsynced()), PATIENCE_MS);
      void sync('retry').then(() => {
        clearTimeout(timer);
        resolve(countUnsynced());
      });
    });
  }

  async function tryAgain(): Promise<void> {
    const timer = retry;
    const problem = selectProblem(getState());
    if (problem) await dispatch(checkHealth());
    // `watch` itself sees the end of being offline.
    const mended = problem && problem !== 'offline' && !selectProblem(getState());
    if (!selectOffline(getState())) await sync(mended ? 'reconnect' : 'retry');
    if (retry !== timer) return;
    retry = undefined;
    delay = needsRetry() ? Math.min(delay * 2, SLOWEST_RETRY_MS) : FIRST_RETRY_MS;
    watch();
  }

  function stop(): void {
    clearTimeout(retry);
    retry = undefined;
    delay = FIRST_RETRY_MS;
  }

  function watch(): void {
    const { problem, heldUpBy } = getState().connection;
    const reconnected = wasOffline && problem !== 'offline';
    wasOffline = problem === 'offline';
    const heldUpNow = countUnsynced() > 0 ? (problem ?? heldUpBy) : null;
    if (heldUpNow !== heldUpBy) dispatch(heldUpChanged(heldUpNow));

    if (!selectSignedIn(getState())) return stop();
    if (needsRetry()) retry ??= setTimeout(() => void tryAgain(), delay);
    // During a sync, its own successes and failures must not start another.
    const idle = queues.every(({ inTurn }) => inTurn.activeCount + inTurn.pendingCount === 0);
    if (reconnected && idle) void sync('reconnect');
  }

  function onConnectionChange(connected: boolean): void {
    // Another network may reach a server that the last one did not.
    if (connected && !selectOffline(getState())) return;
    wasOffline = false;
    dispatch(problemChanged(connected ? null : 'offline'));
    if (!connected) return;
    stop();
    void sync('reconnect');
  }

  return { sync, countUnsynced, sendUnsynced, watch, onConnectionChange, stop };
}
