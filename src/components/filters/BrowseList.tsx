import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useUnfolded } from '../../hooks/useUnfolded';
import type { GroupKind } from '../../types/api/selection';
import { buildBrowseRows, type ChooserRow } from '../../utils/filters/buildChooserRows';
import type { Offer } from '../../utils/filters/offerChoices';
import { ChooserRowView } from './ChooserRowView';
import { RowList } from './RowList';

interface Props {
  offer: Offer;
  groups: readonly GroupKind[];
}

/** The starting points and the groups. A group that is opened moves to the top. */
export const BrowseList = memo(function BrowseList({ offer, groups }: Props): ReactElement {
  const animated = !useReducedMotion();
  const [unfolded, fold] = useUnfolded();
  const rows = useMemo(() => buildBrowseRows(offer, groups, unfolded), [offer, groups, unfolded]);
  const list = useRef<FlatList<ChooserRow>>(null);
  const lastFolded = useRef<string | null>(null);

  const onFold = useCallback(
    (key: string) => {
      lastFolded.current = key;
      fold(key);
    },
    [fold],
  );
  const renderRow = useCallback(
    (row: ChooserRow) => <ChooserRowView row={row} onFold={onFold} />,
    [onFold],
  );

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
