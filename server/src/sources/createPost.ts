import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { describeError, Refusal } from '../runtime/errors';
import { limitBytes, MOST_REPLY_BYTES } from './limits';

/** Enough for a hiccup, where a person waits for the answer. */
const BRIEF_RETRY_MS = 4000;
const SECOND_MS = 1010;
/** Asking again cannot help these. NCBI relays its back end's faults as 400, so that is not one. */
const LASTING_STATUSES = [401, 403, 404, 414];

interface Provider {
  name: string;
  baseUrl: string;
  perSecond: number;
  /** For one attempt, the reading of its body included. */
  timeoutMs: number;
  /** For how long a failing request is repeated. */
  retryMs: number;
  /** Sent with every request. */
  parameters: Record<string, string>;
  apiKey?: string;
}

export interface PostOptions {
  signal?: AbortSignal;
  /** Repeat a failing request for minutes, as the night does, and not just for seconds. */
  patient?: boolean;
  onRetry?: (text: string) => void;
  /** Told the provider's own time, with each reply that gives it. */
  onDate?: (date: Date) => void;
}

/** Sends a form and reads the reply. A reply that `read` refuses is asked for again. */
export type Post = <Result>(
  path: string,
  parameters: Record<string, string>,
  read: (body: AsyncIterable<Uint8Array>) => Promise<Result>,
) => Promise<Result>;

/** Never quotes the body: PubMed's error pages repeat the API key. */
class StatusError extends Error {
  constructor(
    message: string,
    readonly lasting: boolean,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

async function statusError({ status, headers, body }: Response): Promise<StatusError> {
  const start = status === 400 && (await body?.getReader().read())?.value;
  if (start && /api.key.invalid|invalid.api.key/i.test(new TextDecoder().decode(start))) {
    return new StatusError('the API key is refused; check NCBI_API_KEY', true);
  }
  const retryAfterMs = Number(headers.get('retry-after')) * 1000 || 0;
  return new StatusError(`HTTP ${status}`, LASTING_STATUSES.includes(status), retryAfterMs);
}

function causeOf(error: unknown): string {
  if (error instanceof Refusal) return `the reply was refused, as ${error.message}`;
  return describeError(error instanceof TypeError ? (error.cause ?? error) : error);
}

/** A provider's limit holds for the whole machine, so all its clients here share their turns. */
const turnsByProvider = new Map<string, Promise<number>[]>();

/**
 * Each of `perSecond` turns comes free a second after its request was answered. Counted that way,
 * no delay on the network can bring more requests into one second at the other end.
 */
function paced<Result>(
  { baseUrl, perSecond }: Provider,
  task: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  const key = `${perSecond} ${baseUrl}`;
  const turns = turnsByProvider.get(key) ?? Array.from({ length: perSecond }, async () => 0);
  turnsByProvider.set(key, turns);
  const result = turns.shift()!.then(async (freeAt) => {
    const wait = freeAt - performance.now();
    if (wait > 0) await sleep(wait, undefined, { signal });
    return task();
  });
  const nextFree = (): number => performance.now() + SECOND_MS;
  turns.push(result.then(nextFree, nextFree));
  return result;
}

export function createPost(provider: Provider, options: PostOptions): Post {
  const { signal, patient, onRetry, onDate } = options;
  const { name, baseUrl, timeoutMs, apiKey } = provider;
  const retryMs = patient ? provider.retryMs : Math.min(provider.retryMs, BRIEF_RETRY_MS);
  const longestPauseMs = patient ? retryMs / 10 : retryMs / 2;

  return async (path, parameters, read) => {
    const describe = (error: unknown): string => {
      const cause = describeError(error);
      return `${name} failed at ${path}: ${apiKey ? cause.replaceAll(apiKey, '(key)') : cause}`;
    };
    const attempt = async (): Promise<Awaited<ReturnType<typeof read>>> => {
      const stop = new AbortController();
      const abort = (): void => stop.abort(new Error(`no whole reply in ${timeoutMs / 1000} s`));
      const timer = setTimeout(abort, timeoutMs);
      signal?.addEventListener('abort', abort);
      try {
        signal?.throwIfAborted();
        const response = await fetch(`${baseUrl}/${path}`, {
          method: 'POST',
          body: new URLSearchParams({ ...provider.parameters, ...parameters }),
          signal: stop.signal,
        });
        const date = Date.parse(response.headers.get('date') ?? '');
        if (date) onDate?.(new Date(date));
        if (response.status !== 200 || !response.body) throw await statusError(response);
        return await read(limitBytes(response.body, MOST_REPLY_BYTES));
      } catch (error) {
        // p-retry gives up on a TypeError that it does not know as a network fault.
        throw error instanceof StatusError ? error : new Error(causeOf(error));
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abort);
        stop.abort();
      }
    };
    try {
      return await pRetry(() => paced(provider, attempt, signal), {
        retries: Infinity,
        minTimeout: Math.min(500, longestPauseMs),
        maxTimeout: longestPauseMs,
        maxRetryTime: retryMs,
        signal,
        async shouldRetry({ error }) {
          const status = error instanceof StatusError ? error : undefined;
          if (status?.lasting || signal?.aborted) return false;
          onRetry?.(`${describe(error)}; trying again`);
          await sleep(Math.min(status?.retryAfterMs ?? 0, retryMs / 2), undefined, { signal });
          return true;
        },
      });
    } catch (error) {
      signal?.throwIfAborted();
      throw new Refusal('unavailable', describe(error));
    }
  };
}
