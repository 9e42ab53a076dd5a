import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useStrings } from '../../hooks/useStrings';
import type { FilterOption } from '../../types/api/catalog';
import { SELECTION_FIELDS } from '../../utils/matching/selection';
import { GUTTER, RADIUS } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { useChooser } from './ChooserContext';
import { SteadyText } from './SteadyText';

const WIDEST_COUNT = 88_888;

/** Warns that narrowing a group hides the articles without a value in it, and then how many. */
export function HiddenNote({ kind }: { kind: FilterOption['groupId'] }): ReactElement {
  const styles = useStyles();
  const t = useStrings('filters');
  const { selection, counts } = useChooser();
  const narrowed = selection[SELECTION_FIELDS[kind]].length > 0;
  const count = narrowed ? (counts?.hiddenUntagged[kind] ?? 0) : 0;
  const color = narrowed ? 'notice' : 'muted';
  const warning = t(`hides.${kind}`);
  return (
    <View aria-live="polite" style={[styles.note, narrowed && styles.inForce]}>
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

const useStyles = makeStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: GUTTER,
    marginVertical: 4,
    padding: 8,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.hairline,
  },
  inForce: { borderColor: colors.noticeGround, backgroundColor: colors.noticeGround },
}));
