import { useDeferredValue, useMemo, useState } from 'react';
import type { GroupKind } from '../types/api/selection';
import type { Offer } from '../utils/filters/offerChoices';
import { indexChoices, searchChoices, type Hits } from '../utils/filters/searchChoices';

interface ChoiceSearch {
  query: string;
  setQuery: (query: string) => void;
  /** What `hits` answer. It trails `query`, so that typing never waits for rows to be drawn. */
  sought: string;
  /** Null while nothing is sought. */
  hits: Hits | null;
}

export function useChoiceSearch(offer: Offer, groups: readonly GroupKind[]): ChoiceSearch {
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query);
  const index = useMemo(
    () => groups.flatMap((kind) => indexChoices(offer.roots[kind], offer.catalog)),
    [offer, groups],
  );
  const hits = useMemo(() => searchChoices(index, sought), [index, sought]);
  return { query, setQuery, sought, hits };
}
