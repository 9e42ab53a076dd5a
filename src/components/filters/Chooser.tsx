import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useChoiceSearch, type DraftEditor } from '../../hooks/useChooser';
import { useCounts } from '../../hooks/useCounts';
import { useStrings } from '../../hooks/useLanguage';
import type { FeedFilter } from '../../types/api/selection';
import type { Layout } from '../../utils/filters/buildChooserRows';
import { listChosen } from '../../utils/filters/describeSelection';
import { interestInFocus, listsInFocus, ticksIn } from '../../utils/filters/editDraft';
import { withInterest } from '../../utils/filters/editInterests';
import { GUTTER } from '../../utils/theme/theme';
import { Divider } from '../ui/Rows';
import { SearchField } from '../ui/SearchField';
import { Segmented } from '../ui/Segmented';
import { ChooserContext, useChooser } from './ChooserContext';
import { ChooserFooter, useRoom } from './ChooserFooter';
import { BrowseList, SearchResults } from './ChooserLists';
import { InterestList } from './InterestRows';
import { SelectedList } from './SelectedList';

type ChooserView = 'browse' | 'selected';

interface SwitchProps {
  view: ChooserView;
  onChange: (view: ChooserView) => void;
}

const ViewSwitch = memo(function ViewSwitch({ view, onChange }: SwitchProps): ReactElement {
  const t = useStrings('filters');
  const { layout, lists, catalog } = useChooser();
  const { length } = layout.groups.flatMap((group) => listChosen(lists, catalog, group));
  const selected = length > 0 ? `${t('selected')} ${length}` : t('selected');
  return (
    <Segmented
      label={t('view')}
      options={[
        { value: 'browse', label: t('browse') },
        { value: 'selected', label: selected },
      ]}
      value={view}
      onChange={onChange}
    />
  );
});

type PaneProps = SwitchProps & Pick<DraftEditor, 'offer'> & { layout: Layout };

/** The search and the lists. It holds the query, so that a keystroke redraws nothing else. */
const Options = memo(function Options({ offer, layout, view, onChange }: PaneProps): ReactElement {
  const t = useStrings('filters');
  const { query, setQuery, found } = useChoiceSearch(offer, layout.groups);
  const tight = useRoom() !== 'ample';
  const show = useCallback(
    (next: ChooserView) => {
      setQuery('');
      onChange(next);
    },
    [setQuery, onChange],
  );
  return (
    <>
      <View style={styles.pinned}>
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={query}
          onChange={setQuery}
          selectTextOnFocus
        />
        {!(tight && found) && <ViewSwitch view={found ? 'browse' : view} onChange={show} />}
      </View>
      <Divider />
      <View style={styles.fill}>
        {/* It stays mounted, so the reader comes back to the same open sections at once. */}
        <View style={found || view === 'selected' ? styles.away : styles.fill}>
          <BrowseList offer={offer} layout={layout} />
        </View>
        {found && <SearchResults offer={offer} layout={layout} found={found} />}
        {!found && view === 'selected' && <SelectedList />}
      </View>
    </>
  );
});

interface Props {
  editor: DraftEditor;
  /** It must keep its identity. */
  layout: Layout;
  showCounts?: boolean;
  /** The footer's one button. */
  label: string;
  onDone: (filter: FeedFilter) => void;
}

const Panes = memo(function Panes(props: Required<Props>): ReactElement {
  const { editor, layout, showCounts, label, onDone } = props;
  const { draft, offer } = editor;
  const open = interestInFocus(draft);
  const counted = open ? withInterest(draft.filter, open) : draft.filter;
  const fresh = useCounts(showCounts ? counted : null, open?.id);
  // Hundreds of chips may change, and the reader's next tap goes first.
  const [counts, stale] = [useDeferredValue(fresh.counts), useDeferredValue(fresh.stale)];
  const [view, setView] = useState<ChooserView>('browse');
  const review = useCallback(() => setView('selected'), []);

  const state = useMemo(
    () => ({
      ...editor,
      layout,
      lists: listsInFocus(editor.draft),
      ticks: new Map(layout.groups.map((id) => [id, ticksIn(editor.draft, id, editor.offer)])),
      counts,
      showCounts: showCounts && layout.of !== 'mutes',
    }),
    [editor, layout, counts, showCounts],
  );

  return (
    <ChooserContext value={state}>
      {draft.focus.view === 'interests' ? (
        <InterestList />
      ) : (
        <Options offer={offer} layout={layout} view={view} onChange={setView} />
      )}
      <ChooserFooter
        counting={showCounts}
        stale={stale}
        label={label}
        onDone={onDone}
        onReview={view === 'browse' ? review : undefined}
      />
    </ChooserContext>
  );
});

/** The one chooser, of a selection, an interest or the mutes. It fills its parent, footer included. */
export function Chooser({ editor, showCounts = true, onDone, ...props }: Props): ReactElement {
  return (
    <Panes
      {...props}
      editor={useDeferredValue(editor)}
      showCounts={showCounts}
      onDone={useLatestCallback(onDone)}
    />
  );
}

const styles = StyleSheet.create({
  pinned: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12 },
  fill: { flex: 1 },
  // In a browser it keeps its layout, which would otherwise hold up the keystroke that brings it back.
  away: Platform.select<ViewStyle>({
    web: { ...StyleSheet.absoluteFill, visibility: 'hidden' } as ViewStyle,
    default: { display: 'none' },
  }),
});
