import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../hooks/useStrings';
import { EmptyState } from '../ui/EmptyState';
import { RowList, type RowListProps } from './RowList';

interface Props<Row> extends RowListProps<Row> {
  query: string;
  /** What to try when nothing is found. */
  advice: string;
}

/** A search's rows. Each query starts at the top, and first draws what fits above a keyboard. */
export function FoundRows<Row extends { key: string }>(props: Props<Row>): ReactElement {
  const { query, advice, ...list } = props;
  const nothing = useStrings('filters')('nothingFound', { query: query.trim() });
  useAnnouncement(list.rows.length === 0 ? nothing : undefined);
  return (
    <RowList
      key={query}
      {...list}
      firstRows={5}
      empty={
        <View role="status">
          <EmptyState title={nothing} message={advice} />
        </View>
      }
    />
  );
}
