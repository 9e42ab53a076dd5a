import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../hooks/useStrings';
import { EmptyState } from '../ui/EmptyState';
import { rowLayout } from './rowLayout';

interface Props<Row> {
  query: string;
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  /** What to try when nothing is found. */
  advice: string;
}

/** A search's rows. Each query starts at the top and first draws only what a phone can show. */
export function FoundRows<Row extends { key: string }>(props: Props<Row>): ReactElement {
  const t = useStrings('filters');
  const nothing = t('nothingFound', { query: props.query.trim() });
  useAnnouncement(props.rows.length === 0 ? nothing : undefined);
  return (
    <FlatList
      key={props.query}
      data={props.rows}
      renderItem={({ item }) => props.renderRow(item)}
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      disableVirtualization
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={rowLayout.list}
      ListEmptyComponent={
        <View role="status">
          <EmptyState title={nothing} message={props.advice} />
        </View>
      }
    />
  );
}
