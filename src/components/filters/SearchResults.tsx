import { memo, useCallback, type ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { useUnfolded } from '../../hooks/useUnfolded';
import type { GroupKind } from '../../types/api/selection';
import { buildFoundRows, type ChooserRow } from '../../utils/filters/buildChooserRows';
import type { Offer } from '../../utils/filters/offerChoices';
import type { Hits } from '../../utils/filters/searchChoices';
import { ChooserRowView } from './ChooserRowView';
import { FoundRows } from './FoundRows';

interface Props {
  offer: Offer;
  groups: readonly GroupKind[];
  query: string;
  hits: Hits;
}

export const SearchResults = memo(function SearchResults(props: Props): ReactElement {
  const t = useStrings('filters');
  const [unfolded, fold] = useUnfolded();
  const renderRow = useCallback(
    (row: ChooserRow) => <ChooserRowView row={row} onFold={fold} />,
    [fold],
  );
  return (
    <FoundRows
      query={props.query}
      rows={buildFoundRows(props.offer, props.groups, unfolded, props.hits)}
      renderRow={renderRow}
      advice={t('nothingFoundHint')}
    />
  );
});
