import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { useUnfolded, type ChoiceSearch } from '../../hooks/useChooser';
import { useReducedMotion } from '../../hooks/useDevice';
import {
  buildBrowseRows,
  buildFoundRows,
  type ChooserRow,
  type Layout,
} from '../../utils/filters/buildChooserRows';
import type { Offer } from '../../utils/filters/offerChoices';
import { GUTTER } from '../../utils/theme/theme';
import { Divider } from '../ui/Rows';
import { ChoiceChip, ExplainedChip, SectionRow } from './ChoiceRows';
import { GroupActions, GroupHeading, GroupRow, HiddenNote } from './GroupRows';
import { AboutMutes, AddInterest, InterestLinks, NameField, StartingPoints } from './InterestRows';
import { FoundRows, INDENT, rowLayout, RowList } from './RowList';
import { SoughtTerm, Terms } from './TermRows';

function drawRow(row: ChooserRow, onFold: (key: string) => void): ReactElement {
  switch (row.type) {
    case 'startingPoints':
      return <StartingPoints />;
    case 'name':
      return <NameField />;
    case 'aboutMutes':
      return <AboutMutes />;
    case 'links':
      return <InterestLinks />;
    case 'addInterest':
      return <AddInterest />;
    case 'terms':
      return <Terms />;
    case 'soughtTerm':
      return <SoughtTerm term={row.term} alone={row.alone} />;
    case 'group':
      return (
        <>
          {!row.first && <Divider />}
          <GroupRow group={row.group} open={row.open} onFold={onFold} />
        </>
      );
    case 'groupEnd':
      return <View style={styles.end} />;
    case 'heading':
      return <GroupHeading group={row.group} />;
    case 'groupActions':
      return <GroupActions group={row.group} explained={row.explained} onFold={onFold} />;
    case 'hiddenNote':
      return <HiddenNote group={row.group} />;
    case 'section':
      return <SectionRow choice={row.choice} open={row.open} foldKey={row.key} onFold={onFold} />;
    case 'explained':
      return <ExplainedChip choice={row.choice} />;
    case 'chips':
      return (
        <View style={[rowLayout.chips, row.choices[0]?.parent && styles.nested]}>
          {row.choices.map((choice) => (
            <ChoiceChip key={choice.id} choice={choice} />
          ))}
        </View>
      );
  }
}

interface Props {
  offer: Offer;
  layout: Layout;
}

/** The starting points and the groups. A group that is opened moves to the top. */
export const BrowseList = memo(function BrowseList({ offer, layout }: Props): ReactElement {
  const animated = !useReducedMotion();
  const [unfolded, fold] = useUnfolded();
  const rows = useMemo(() => buildBrowseRows(offer, layout, unfolded), [offer, layout, unfolded]);
  const list = useRef<FlatList<ChooserRow>>(null);
  const lastFolded = useRef<string | null>(null);

  const onFold = useCallback(
    (key: string) => {
      lastFolded.current = key;
      fold(key);
    },
    [fold],
  );
  const renderRow = useCallback((row: ChooserRow) => drawRow(row, onFold), [onFold]);

  useEffect(() => {
    const key = lastFolded.current;
    lastFolded.current = null;
    const index = rows.findIndex((row) => row.key === key && row.type === 'group' && row.open);
    if (index < 0) return;
    // By the next frame the list has grown long enough to scroll that far.
    const frame = requestAnimationFrame(() =>
      list.current?.scrollToIndex({ index, animated, viewOffset: -1 }),
    );
    return () => cancelAnimationFrame(frame);
  }, [rows, animated]);

  return <RowList ref={list} rows={rows} renderRow={renderRow} firstRows={10} />;
});

export const SearchResults = memo(function SearchResults(
  props: Props & { found: NonNullable<ChoiceSearch['found']> },
): ReactElement {
  const { offer, layout, found } = props;
  const [unfolded, fold] = useUnfolded();
  const renderRow = useCallback((row: ChooserRow) => drawRow(row, fold), [fold]);
  const rows = buildFoundRows(offer, layout, unfolded, found);
  return <FoundRows query={found.query} rows={rows} renderRow={renderRow} />;
});

const styles = StyleSheet.create({ nested: { paddingLeft: GUTTER + INDENT }, end: { height: 16 } });
