import type { ReactElement } from 'react';
import { makeStyles } from '../../../hooks/makeStyles';
import { useStrings } from '../../../hooks/useStrings';
import { GUTTER } from '../../../utils/theme/metrics';
import type { Action } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

interface Props extends Action {
  count: number;
  /** Null makes it a plain heading. */
  open: boolean | null;
}

export function FieldRow({ label, count, open, onPress }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('filters');
  if (open === null) {
    return (
      <Text variant="cardTitle" heading={3} style={styles.row}>
        {label}
      </Text>
    );
  }
  return (
    <Touchable
      aria-label={`${label}, ${t('journals', { count })}`}
      aria-expanded={open}
      onPress={onPress}
      style={[styles.row, styles.folding]}
    >
      <Text variant="cardTitle" style={styles.label}>
        {label}
      </Text>
      <Text variant="secondary" color="muted">
        {count}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    paddingHorizontal: GUTTER,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  folding: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
}));
