import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStrings } from '../../hooks/useStrings';
import type { FilterOption } from '../../types/api/catalog';
import { SELECTION_FIELDS } from '../../utils/matching/selection';
import { GUTTER } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { useChooser } from './ChooserContext';
import { SteadyText } from './SteadyText';

const WIDEST_COUNT = 8_888;

/** Warns that narrowing a group hides the articles without a value in it, and then how many. */
export function HiddenNote({ kind }: { kind: FilterOption['groupId'] }): ReactElement {
  const t = useStrings('filters');
  const { selection, counts } = useChooser('trailing');
  const narrowed = selection[SELECTION_FIELDS[kind]].length > 0;
  const count = narrowed ? (counts?.hiddenUntagged[kind] ?? 0) : 0;
  const color = narrowed ? 'notice' : 'muted';
  const warning = t(`hides.${kind}`);
  return (
    <View aria-live="polite" style={styles.note}>
      <Icon name="eye-off-outline" size={16} color={color} />
      <SteadyText
        variant="meta"
        color={color}
        roomFor={[warning, ...[1, WIDEST_COUNT].map((n) => t(`hidden.${kind}`, { count: n }))]}
      >
        {count > 0 ? t(`hidden.${kind}`, { count }) : warning}
      </SteadyText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
});
