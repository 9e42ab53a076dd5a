import { memo, useEffect, useRef, useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GUTTER } from '../../utils/theme/theme';

/** How far a field of journals, and its chips, stand in from their category. */
export const INDENT = 16;

export const rowLayout = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: GUTTER },
  heading: { paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 4 },
  list: { paddingBottom: 24 },
});

interface Keyed {
  key: string;
}

interface RowHeights {
  note: (key: string, layout: LayoutRectangle) => void;
  layoutOf: (
    rows: ArrayLike<Keyed>,
    index: number,
  ) => { index: number; length: number; offset: number };
}

const UNMEASURED_HEIGHT = 72;

/** Where each row of a list lies, going by the heights measured so far. */
function rowHeights(): RowHeights {
  const heights = new Map<string, number>();
  let known: { rows: ArrayLike<Keyed>; offsets: number[] } | null = null;

  function offsetsOf(rows: ArrayLike<Keyed>): number[] {
    if (known?.rows !== rows) {
      let end = 0;
      const ends = Array.from(rows, ({ key }) => (end += heights.get(key) ?? UNMEASURED_HEIGHT));
      known = { rows, offsets: [0, ...ends] };
    }
    return known.offsets;
  }

  return {
    note(key, { width, height }) {
      // A row that draws nothing still has a width, which those of a hidden list lack.
      if (width === 0 || heights.get(key) === height) return;
      heights.set(key, height);
      known = null;
    },
    layoutOf(rows, index) {
      const [offset = 0, end = offset] = offsetsOf(rows).slice(index, index + 2);
      return { index, offset, length: end - offset };
    },
  };
}

interface RowListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
}

interface Props<Row> extends RowListProps<Row> {
  /** How many rows the first frame draws. */
  firstRows: number;
  /** What the rows answer, in a search. */
  query?: string;
  empty?: ReactElement;
  ref?: Ref<FlatList<Row>>;
}

interface CellProps<Row> extends Pick<RowListProps<Row>, 'renderRow'> {
  row: Row;
  note: RowHeights['note'];
}

function MeasuredRow<Row extends { key: string }>(props: CellProps<Row>): ReactElement {
  const { row, renderRow, note } = props;
  return (
    <View onLayout={({ nativeEvent }) => note(row.key, nativeEvent.layout)}>{renderRow(row)}</View>
  );
}

const Cell = memo(MeasuredRow) as typeof MeasuredRow;

/**
 * Mounts only the rows near the screen. FlashList would recycle them, which scrambles the order in
 * which a keyboard or screen reader meets them on the web. FlatList keeps that order, but on the
 * web it does not notice a row move when a section above it unfolds, so it is told where each lies.
 */
export function RowList<Row extends { key: string }>(props: Props<Row>): ReactElement {
  const { rows, renderRow, firstRows, query, empty, ref } = props;
  const [heights] = useState(rowHeights);
  return (
    <FlatList
      ref={ref}
      testID="rows"
      id={query && `found-${encodeURIComponent(query)}`}
      data={rows}
      renderItem={({ item }) => <Cell row={item} renderRow={renderRow} note={heights.note} />}
      getItemLayout={(data, index) => heights.layoutOf(data ?? [], index)}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={query ? 2 : 4}
      updateCellsBatchingPeriod={16}
      windowSize={query ? 2 : 3}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={rowLayout.list}
      ListEmptyComponent={empty}
    />
  );
}

const LETTERS_THAT_CHANGE_ALL = 2;

/**
 * A search's rows, from the top. The first letters change all of them, and a new list draws those a
 * few at a time. Later letters change few, so the list stays and a keystroke has little to redraw.
 */
export function FoundRows<Row extends { key: string }>(
  props: Omit<Props<Row>, 'firstRows' | 'ref'> & { query: string },
): ReactElement {
  const list = useRef<FlatList<Row>>(null);
  const { query } = props;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  return (
    <RowList key={query.slice(0, LETTERS_THAT_CHANGE_ALL)} ref={list} firstRows={4} {...props} />
  );
}
