import type { Context } from '../db/context';
import type * as TermsWorker from './terms.worker';
import { openThreads } from './threads';

/** Answers for followed and muted terms, from a thread of their own that no search can hold up. */
export interface TextIndex {
  /** The articles that were indexed, or indexed again, after this `lastStamp`. */
  changedSince(stamp: number): Promise<number[]>;
  /**
   * The articles that a term matches, lowest id first and merged duplicates included; with `after`,
   * only those of `changedSince(after)`. An unreadable term matches none.
   */
  findTerm(text: string, after?: number): Promise<Int32Array>;
  close(): Promise<void>;
}

export function openTextIndex({ config }: Pick<Context, 'config'>): TextIndex {
  const thread = openThreads<typeof TermsWorker>('terms', config, 1);
  return {
    changedSince: (stamp) => thread.run('changedSince', stamp),
    findTerm: (text, after = 0) => thread.run('findTerm', { text, after }),
    close: thread.close,
  };
}
