import { createContext, useContext } from 'react';
import type { DraftEditor } from '../../hooks/useChooser';
import type { FeedCounts } from '../../types/api/feed';
import type { GroupId } from '../../types/api/selection';
import type { Layout } from '../../utils/filters/buildChooserRows';
import type { Ticks } from '../../utils/filters/editSelection';
import type { Lists } from '../../utils/matching/selection';

export interface ChooserState extends DraftEditor {
  layout: Layout;
  /** The selection, interest or mutes that the boxes stand for. */
  lists: Lists;
  ticks: ReadonlyMap<GroupId, Ticks>;
  /** The last that arrived, which may be those of earlier choices. */
  counts: FeedCounts | null;
  /** Whether options keep room for a count, also while there is none. */
  showCounts: boolean;
}

/** It trails the draft by a frame or so, so that no tap or keystroke waits for the list. */
export const ChooserContext = createContext<ChooserState | null>(null);

export function useChooser(): ChooserState {
  const chooser = useContext(ChooserContext);
  if (!chooser) throw new Error('This part belongs inside a Chooser');
  return chooser;
}
