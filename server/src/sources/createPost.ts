import { setTimeout as sleep } from 'node:timers/promises';
import pRetry from 'p-retry';
import { describeError } from '../runtime/describeError';
import { Refusal } from '../runtime/refusal';
import { limitBytes } from './bytes';
import { MOST_REPLY_BYTES } from './limits';
import { pacerFor } from './pacer';

const RETRIES = 3;

interface Provider {
  name: string;
  baseUrl: string;
  perSecond: number;
  /** For one attempt, the reading of its body included. */
  timeoutMs: number;
  /** Sent with every request. */
  parameters: Record<string, string>;
  secret?: string;
}

/** Sends a form and reads the reply. A reply that `read` refuses is asked for again. */
export type Post = <Result>(
  path: string,
  parameters: Record<string, string>,
  read: (body: AsyncIterable<Uint8Array>) => Promise<Result>,
  signal?: AbortSignal,
) => Promise<Result>;

/** Never quotes the body: PubMed's error pages repeat the API key. */
class StatusError extends Error {
  constructor(
    readonly status: number,
    readonly retryAfterMs: number,
  ) {
    super(`HTTP ${status}`);
  }
}

const isThrottled = (error: Error): error is StatusError =>
  error instanceof StatusError && error.status === 429;
const isOurFault = (error: Error): boolean =>
  error instanceof StatusError && [400, 401, 403, 404, 414].includes(error.status);

function causeOf(error: unknown): string {
  if (error instanceof Refusal) return `the reply was refused, as ${error.message}`;
  return describeError(error instanceof TypeError ? (error.cause ?? error) : error);
}

export function createPost(provider: Provider): Post {
  const { name, baseUrl, timeoutMs, secret } = provider;
  const paced = pacerFor(baseUrl, provider.perSecond);
  // With the default time-out, three pauses of 0.5, 1 and 2 seconds.
  const firstPauseMs = timeoutMs / 60;

  return async (path, parameters, read, signal) => {
    const attempt = async (): Promise<Awaited<ReturnType<typeof read>>> => {
      const stop = new AbortController();
      const abort = (): void => stop.abort(new Error(`no whole reply in ${timeoutMs / 1000} s`));
      const timer = setTimeout(abort, timeoutMs);
      signal?.addEventListener('abort', abort);
      try {
        signal?.throwIfAborted();
        const { status, headers, body } = await fetch(`${baseUrl}/${path}`, {
          method: 'POST',
          body: new URLSearchParams({ ...provider.parameters, ...parameters }),
          signal: stop.signal,
        });
        if (status !== 200 || !body)
          throw new StatusError(status, Number(headers.get('retry-after')) * 1000 || 0);
        return await read(limitBytes(body, MOST_REPLY_BYTES));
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
      return await pRetry(() => paced(attempt, signal), {
        retries: RETRIES,
        minTimeout: firstPauseMs,
        maxRetryTime: timeoutMs * 2.5,
        signal,
        shouldRetry: ({ error }) => !isOurFault(error),
        // Others behind the same address use up the limit too; that is waited out.
        shouldConsumeRetry: ({ error }) => !isThrottled(error),
        onFailedAttempt: async ({ error, attemptNumber }) => {
          if (!isThrottled(error)) return;
          const pause = Math.max(error.retryAfterMs, firstPauseMs * 2 ** attemptNumber);
          await sleep(Math.min(pause, timeoutMs / 2), undefined, { signal });
        },
      });
    } catch (error) {
      signal?.throwIfAborted();
      const cause = describeError(error);
      const told = secret ? cause.replaceAll(secret, '(key)') : cause;
      const hint = secret && cause === 'HTTP 400' ? '; check NCBI_API_KEY' : '';
      throw new Refusal('unavailable', `${name} failed at ${path}: ${told}${hint}`);
    }
  };
}
