import type { Call, Credentials, Failure, Send } from '../../types/client';

const CANCELLED: Failure = { ok: false, kind: 'cancelled' };

interface ClientOptions {
  send: Send;
  /** Where calls go that need no sign-in. */
  publicServer: () => string;
  onReach: (reached: boolean) => void;
  onUnauthorized: () => void;
}

interface Client {
  call: Call;
  setCredentials: (credentials: Credentials | null) => void;
}

/** Holds the session's token in memory, and lets no reply outlive the session that asked for it. */
export function createClient({
  send,
  publicServer,
  onReach,
  onUnauthorized,
}: ClientOptions): Client {
  let current: Credentials | null = null;

  const call: Call = async (route, request, { signal } = {}) => {
    const credentials = current;
    const isPublic = route.access === 'public';
    const target = isPublic ? { server: publicServer() } : credentials;
    if (!target) return CANCELLED;

    const result = await send(route, request, { ...target, signal });
    if (signal?.aborted || (!isPublic && credentials !== current)) return CANCELLED;
    const kind = result.ok ? undefined : result.kind;
    onReach(kind !== 'offline' && kind !== 'timeout');
    if (kind === 'unauthorized' && !isPublic) onUnauthorized();
    return result;
  };

  return {
    call,
    setCredentials(credentials) {
      current = credentials;
    },
  };
}
