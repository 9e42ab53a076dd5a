import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useChoiceSearch } from '../../hooks/useChoiceSearch';
import { useCounts } from '../../hooks/useCounts';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useSelectionEditor } from '../../hooks/useSelectionEditor';
import { useStrings } from '../../hooks/useStrings';
import type { Filters } from '../../types/api/catalog';
import { GROUP_KINDS, type GroupKind, type Selection } from '../../types/api/selection';
import { listChosen } from '../../utils/filters/listChosen';
import { GUTTER } from '../../utils/theme/metrics';
import type { Action } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { BrowseList } from './BrowseList';
import { ChooserContext, TrailingChooserContext } from './ChooserContext';
import { ChooserFooter } from './ChooserFooter';
import { SearchField } from '../ui/SearchField';
import { SearchResults } from './SearchResults';
import { SelectedList } from './SelectedList';
import { ViewSwitch, type ChooserView } from './ViewSwitch';

// A browser tells of its keyboard only by shrinking the window, as does a phone on its side.
const SHORTEST_ROOMY_WINDOW = 500;

export interface ChooserOptions {
  groups?: readonly GroupKind[];
  showCounts?: boolean;
}

interface Props extends ChooserOptions {
  catalog: Filters;
  value: Selection;
  onChange: (selection: Selection) => void;
  /** The footer's one button. */
  action: Action;
}

/** The one chooser of topics, designs, phases and journals. It fills its parent, footer included. */
export function Chooser(props: Props): ReactElement {
  const { catalog, value, groups = GROUP_KINDS, showCounts = true } = props;
  const t = useStrings('filters');
  const editor = useSelectionEditor(catalog, value, props.onChange);
  const { counts, stale } = useCounts(showCounts ? value : null);
  const { query, setQuery, sought, hits } = useChoiceSearch(editor.offer, groups);
  const [view, setView] = useState<ChooserView>('browse');
  const { height } = useWindowDimensions();
  const cramped = useKeyboardShown() || height < SHORTEST_ROOMY_WINDOW;

  const state = useMemo(() => {
    const chosen = groups.flatMap((kind) => listChosen(editor.selection, catalog, kind));
    return { ...editor, counts, stale, showCounts, chosen };
  }, [editor, counts, stale, showCounts, groups, catalog]);
  const trailing = useDeferredValue(state);
  const show = useCallback(
    (next: ChooserView) => {
      setQuery('');
      setView(next);
    },
    [setQuery],
  );
  const review = useCallback(() => show('selected'), [show]);
  const onPress = useLatestCallback(props.action.onPress);

  return (
    <ChooserContext value={state}>
      <TrailingChooserContext value={trailing}>
        <View style={styles.pinned}>
          <SearchField
            label={t('search')}
            placeholder={t('searchHint')}
            value={query}
            onChange={setQuery}
          />
          {!(cramped && hits) && <ViewSwitch view={hits ? 'browse' : view} onChange={show} />}
        </View>
        <Divider />
        <View style={styles.fill}>
          {/* It stays mounted, so the reader comes back to the same open sections at once. */}
          <View style={hits || view === 'selected' ? styles.away : styles.fill}>
            <BrowseList offer={editor.offer} groups={groups} />
          </View>
          {hits && (
            <SearchResults offer={editor.offer} groups={groups} query={sought} hits={hits} />
          )}
          {!hits && view === 'selected' && <SelectedList groups={groups} />}
        </View>
        <ChooserFooter
          catalog={catalog}
          cramped={cramped}
          label={props.action.label}
          onPress={onPress}
          onReview={view === 'browse' ? review : undefined}
        />
      </TrailingChooserContext>
    </ChooserContext>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 12 },
  fill: { flex: 1 },
  away: { display: 'none' },
});
