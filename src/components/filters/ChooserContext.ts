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

export const ChooserContext = createContext<ChooserState | null>(null);

/** The same state a frame later, for the words about a tick, which the tick need not wait for. */
export const TrailingChooserContext = createContext<ChooserState | null>(null);

export function useChooser(timing: 'live' | 'trailing' = 'live'): ChooserState {
  const chooser = useContext(timing === 'live' ? ChooserContext : TrailingChooserContext);
  if (!chooser) throw new Error('This part belongs inside a Chooser');
  return chooser;
}
