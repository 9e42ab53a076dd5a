import { useMemo, useState } from 'react';
import type { GroupKind } from '../types/api/selection';
import type { Offer } from '../utils/filters/offerChoices';
import { indexChoices, searchChoices, type Hits } from '../utils/filters/searchChoices';

interface ChoiceSearch {
  query: string;
  setQuery: (query: string) => void;
  /** Null while there is no query. */
  hits: Hits | null;
}

export function useChoiceSearch(offer: Offer, groups: readonly GroupKind[]): ChoiceSearch {
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => groups.flatMap((kind) => indexChoices(offer.roots[kind], offer.catalog)),
    [offer, groups],
  );
  return { query, setQuery, hits: useMemo(() => searchChoices(index, query), [index, query]) };
}
