import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Catalog } from '../types/api/catalog';
import type { GroupKind, Selection } from '../types/api/selection';
import { applyGesture, type Draft, type Gesture } from '../utils/filters/applyGesture';
import { offerChoices, type Offer } from '../utils/filters/offerChoices';
import { ticksOf, type Ticks } from '../utils/filters/ticks';
import { mapGroups } from '../utils/matching/selection';

export interface SelectionEditor extends Draft {
  offer: Offer;
  ticks: Record<GroupKind, Ticks>;
  /** Keeps its identity, so that rows can be memoised. */
  perform: (gesture: Gesture) => void;
}

/** The chooser's state around a selection that its caller keeps. */
export function useSelectionEditor(
  catalog: Catalog,
  selection: Selection,
  onChange: (selection: Selection) => void,
): SelectionEditor {
  // A retired choice stays on offer after it is unticked, so that nothing vanishes under the finger.
  const [opening] = useState(selection);
  const offer = useMemo(() => offerChoices(catalog, opening), [catalog, opening]);
  const [rest, setRest] = useState<Omit<Draft, 'selection'>>({ leavingOut: [], remark: null });

  const perform = useLatestCallback((gesture: Gesture): void => {
    const draft = applyGesture({ ...rest, selection }, gesture, offer);
    setRest(draft);
    onChange(draft.selection);
  });

  return useMemo(() => {
    const ticks = mapGroups((kind) =>
      ticksOf(selection, offer, kind, rest.leavingOut.includes(kind)),
    );
    return { ...rest, selection, offer, ticks, perform };
  }, [rest, selection, offer, perform]);
}
