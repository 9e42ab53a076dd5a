import { startTransition, useEffect, useRef, useState } from 'react';
import { getCounts, type Counts } from '../types/api/feed';
import type { Selection } from '../types/api/selection';
import { toSelectionQuery } from '../utils/filters/toSelectionQuery';
import { useCatalog } from './useCatalog';
import { useOffline } from './useOffline';
import { useServices } from './useServices';

const PAUSE_MS = 200;

export interface CountsState {
  /** While `stale`, these are still those of an earlier selection. */
  counts: Counts | null;
  stale: boolean;
}

/** What a selection brings. Nothing is asked for null. */
export function useCounts(selection: Selection | null): CountsState {
  const { call } = useServices();
  const offline = useOffline();
  const catalog = useCatalog();
  const [answer, setAnswer] = useState<{ selection: Selection; counts: Counts | null }>();
  const asked = useRef(false);

  useEffect(() => {
    if (!selection || offline) return;
    const abort = new AbortController();
    const ask = async (): Promise<void> => {
      const query = toSelectionQuery(selection);
      const result = await call(getCounts, { query }, { signal: abort.signal });
      if (abort.signal.aborted) return;
      // Hundreds of chips may change, and the reader's next tap goes first.
      startTransition(() => setAnswer({ selection, counts: result.ok ? result.data : null }));
    };
    const timer = setTimeout(() => void ask(), asked.current ? PAUSE_MS : 0);
    asked.current = true;
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [call, selection, offline, catalog]);

  if (!selection || offline) return { counts: null, stale: false };
  return { counts: answer?.counts ?? null, stale: answer?.selection !== selection };
}
