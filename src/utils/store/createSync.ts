import { checkHealth } from './connection/checkHealth';
import { offlineChanged, selectOffline } from './connection/connectionSlice';
import type { Syncing } from './feature';
import type { AppDispatch, RootState, SyncReason } from './rootState';
import { selectSignedIn } from './session/sessionSlice';

const FIRST_RETRY_MS = 5_000;
const SLOWEST_RETRY_MS = 120_000;

interface Sync {
  run: (reason: SyncReason) => Promise<void>;
  countUnsynced: () => number;
  /** To be called after each change of state. */
  watch: () => void;
  onConnectionChange: (connected: boolean) => void;
  stop: () => void;
}

/** The one trigger of every feature's `sync`, with retries while offline or changes are pending. */
export function createSync(
  features: Syncing[],
  store: { dispatch: AppDispatch; getState: () => RootState },
): Sync {
  const turns = new Map<Syncing, Promise<unknown>>();
  let [owner, wasOffline, hadNetwork] = [store.getState().session.owner, false, true];
  let retry: ReturnType<typeof setTimeout> | undefined;
  let delay = FIRST_RETRY_MS;

  const unsynced = (feature: Syncing): number => feature.unsynced?.(store.getState()) ?? 0;
  const countUnsynced = (): number => features.reduce((sum, each) => sum + unsynced(each), 0);

  function takeTurn(feature: Syncing, reason: SyncReason): Promise<unknown> {
    const work = async (): Promise<unknown> =>
      feature.sync && selectSignedIn(store.getState()) && store.dispatch(feature.sync(reason));
    const turn = (turns.get(feature) ?? Promise.resolve())
      .then(work)
      .catch(console.error)
      .finally(() => turns.get(feature) === turn && turns.delete(feature));
    turns.set(feature, turn);
    return turn;
  }

  async function run(reason: SyncReason): Promise<void> {
    const onlyPending = reason === 'retry' || reason === 'signOut';
    const due = features.filter((feature) => !onlyPending || unsynced(feature) > 0);
    await Promise.all(due.map((feature) => takeTurn(feature, reason)));
  }

  async function tryAgain(): Promise<void> {
    const timer = retry;
    await (selectOffline(store.getState()) ? store.dispatch(checkHealth()) : run('retry'));
    if (retry !== timer) return;
    retry = undefined;
    delay = Math.min(delay * 2, SLOWEST_RETRY_MS);
    watch();
  }

  function stop(): void {
    clearTimeout(retry);
    retry = undefined;
    delay = FIRST_RETRY_MS;
  }

  function watch(): void {
    const state = store.getState();
    // A new session does not queue behind the last one's hanging requests.
    if (state.session.owner !== owner) turns.clear();
    const offline = selectOffline(state);
    const reconnected = wasOffline && !offline;
    [owner, wasOffline] = [state.session.owner, offline];

    if (!selectSignedIn(state) || (!offline && countUnsynced() === 0)) stop();
    else retry ??= setTimeout(() => void tryAgain(), delay);
    // During a sync, its own successes and failures must not start another.
    if (reconnected && turns.size === 0) void run('reconnect');
  }

  function onConnectionChange(connected: boolean): void {
    const returned = connected && !hadNetwork;
    hadNetwork = connected;
    if (returned) wasOffline = false;
    store.dispatch(offlineChanged(!connected));
    if (returned) void run('reconnect');
  }

  return { run, countUnsynced, watch, onConnectionChange, stop };
}
