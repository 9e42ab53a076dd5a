import type { Context } from '../db/store';
import type * as TermsWorker from './terms.worker';
import { openThreads } from './threads';

/** Answers for followed and muted terms, from a thread of their own that no search can hold up. */
export interface TextIndex {
  /** Lowest id first, merged duplicates included. An unreadable term matches none. */
  findTerm(text: string): Promise<Int32Array>;
  close(): Promise<void>;
}

export function openTextIndex({ config }: Pick<Context, 'config'>): TextIndex {
  const thread = openThreads<typeof TermsWorker>('terms', config, 1);
  return {
    findTerm: (text) => thread.run('findTerm', text),
    close: thread.close,
  };
}
