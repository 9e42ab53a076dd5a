import {
  startTransition,
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import type { Filters } from '../types/api/catalog';
import type { FeedFilter, GroupId } from '../types/api/selection';
import {
  applyGesture,
  homeOf,
  type Draft,
  type Focus,
  type Gesture,
} from '../utils/filters/editDraft';
import { offerChoices, type Offer } from '../utils/filters/offerChoices';
import { indexChoices, searchChoices, type Hits } from '../utils/filters/searchChoices';

export interface DraftEditor {
  catalog: Filters;
  offer: Offer;
  draft: Draft;
  /** How often the reader has moved to another interest or view. */
  moves: number;
  /** Keeps its identity, so that rows can be memoised. */
  perform: (gesture: Gesture) => Draft;
}

const MOVES: Gesture['type'][] = ['open', 'addInterest', 'delete'];

/** The chooser's state around a filter that its caller keeps. */
export function useDraftEditor(
  catalog: Filters,
  filter: FeedFilter,
  onChange: (filter: FeedFilter) => void,
  opensOn: Focus = homeOf(filter),
): DraftEditor {
  // A retired choice stays on offer after it is unticked, so that nothing vanishes under the finger.
  const [{ interests, muted }] = useState(filter);
  const offer = useMemo(
    () => offerChoices(catalog, ...interests, muted),
    [catalog, interests, muted],
  );
  const [rest, setRest] = useState<Omit<Draft, 'filter'>>({
    focus: opensOn,
    leavingOut: [],
    typed: '',
    remark: null,
  });
  const [moves, setMoves] = useState(0);

  const perform = useLatestCallback((gesture: Gesture): Draft => {
    const draft = applyGesture({ ...rest, filter }, gesture, offer);
    setRest(draft);
    if (MOVES.includes(gesture.type) && draft.remark?.type !== 'refused') setMoves(moves + 1);
    if (draft.filter !== filter) onChange(draft.filter);
    return draft;
  });

  return useMemo(
    () => ({ catalog, offer, draft: { ...rest, filter }, moves, perform }),
    [catalog, offer, rest, filter, moves, perform],
  );
}

export interface ChoiceSearch {
  query: string;
  setQuery: (query: string) => void;
  /** It trails `query`, so that typing never waits for rows. Null while nothing is sought. */
  found: { query: string; hits: Hits } | null;
}

function useAfterPaint(text: string): string {
  const [trailing, setTrailing] = useState(text);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setTrailing(text)));
    return () => cancelAnimationFrame(frame);
  }, [text]);
  return trailing;
}

// A browser paints on the thread that renders, where merely deferred rows can still get in first.
const useTrailing: typeof useAfterPaint = Platform.OS === 'web' ? useAfterPaint : useDeferredValue;

export function useChoiceSearch(offer: Offer, groups: readonly GroupId[]): ChoiceSearch {
  const [query, setQuery] = useState('');
  const sought = useTrailing(query);
  const index = useMemo(
    () => indexChoices(groups.flatMap(offer.rootsOf), offer.catalog),
    [offer, groups],
  );
  const found = useMemo(() => {
    const hits = searchChoices(index, sought);
    return hits && { query: sought, hits };
  }, [index, sought]);
  return { query, setQuery, found };
}

/** The keys of the open parts of a list, and the function that opens or closes one. */
export function useUnfolded(): [ReadonlySet<string>, (key: string) => void] {
  const [unfolded, setUnfolded] = useState<ReadonlySet<string>>(new Set());
  const flip = useCallback(
    (key: string) =>
      setUnfolded((before) => {
        const after = new Set(before);
        if (!after.delete(key)) after.add(key);
        return after;
      }),
    [],
  );
  return [unfolded, flip];
}
