import { signOut } from '../../types/api/accounts';
import type { Call, CallResult, Credentials, Failure, Send } from '../../types/client';

const CANCELLED: Failure = { ok: false, kind: 'cancelled' };

interface ClientOptions {
  send: Send;
  /** Where calls go that need no sign-in. */
  publicServer: () => string;
  onResult: (result: CallResult<unknown>) => void;
  /** The server no longer takes the session's token. */
  onSessionEnded: (failure: Failure) => void;
}

interface Client {
  call: Call;
  setCredentials: (credentials: Credentials | null) => void;
}

/** Holds the session's token in memory, and lets no call outlive the session that made it. */
export function createClient(options: ClientOptions): Client {
  const { send, publicServer, onResult, onSessionEnded } = options;
  let current: Credentials | null = null;
  const running = new Set<AbortController>();

  const call: Call = async (route, request, { signal } = {}) => {
    const credentials = current;
    const isPublic = route.access === 'public';
    const target = isPublic ? { server: publicServer() } : credentials;
    if (!target || signal?.aborted) return CANCELLED;

    const controller = new AbortController();
    const cancelled = new Promise<Failure>((resolve) =>
      controller.signal.addEventListener('abort', () => resolve(CANCELLED)),
    );
    signal?.addEventListener('abort', () => controller.abort());
    // Signing out is the one call that must still reach the server when its session has ended.
    if (!isPublic && route.path !== signOut.path) running.add(controller);
    const sent = send(route, request, { ...target, signal: controller.signal });
    const result = await Promise.race([sent, cancelled]);
    running.delete(controller);
    if (controller.signal.aborted || (!isPublic && credentials !== current)) return CANCELLED;

    onResult(result);
    const refused = !result.ok && result.kind === 'unauthorized' && !isPublic;
    if (refused && result.code !== 'wrongPassword') onSessionEnded(result);
    return result;
  };

  return {
    call,
    setCredentials(credentials) {
      current = credentials;
      running.forEach((controller) => controller.abort());
    },
  };
}
