import { memo, useState, type ReactElement, type Ref } from 'react';
import { FlatList, View } from 'react-native';
import { rowHeights, type RowHeights } from '../../utils/filters/rowHeights';
import { rowLayout } from './rowLayout';

export interface RowListProps<Row> {
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
}

interface Props<Row> extends RowListProps<Row> {
  /** How many rows the first frame draws. */
  firstRows: number;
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
    <View onLayout={({ nativeEvent }) => note(row.key, nativeEvent.layout.height)}>
      {renderRow(row)}
    </View>
  );
}

const Cell = memo(MeasuredRow) as typeof MeasuredRow;

/**
 * Mounts only the rows near the screen. FlashList would recycle them, which scrambles the order in
 * which a keyboard or screen reader meets them on the web. FlatList keeps that order, but on the
 * web it does not notice a row move when a section above it unfolds, so it is told where each lies.
 */
export function RowList<Row extends { key: string }>(props: Props<Row>): ReactElement {
  const { rows, renderRow, firstRows, empty, ref } = props;
  const [heights] = useState(rowHeights);
  return (
    <FlatList
      ref={ref}
      testID="rows"
      data={rows}
      renderItem={({ item }) => <Cell row={item} renderRow={renderRow} note={heights.note} />}
      getItemLayout={(data, index) => heights.layoutOf(data ?? [], index)}
      initialNumToRender={firstRows}
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={16}
      windowSize={3}
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={rowLayout.list}
      ListEmptyComponent={empty}
    />
  );
}
