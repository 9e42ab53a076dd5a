import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { RADIUS, TARGET } from '../../utils/theme/metrics';
import type { Action } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props extends Action {
  ticked: boolean;
  count?: string;
  /** Keeps to its own width. */
  snug?: boolean;
  'aria-label'?: string;
}

/** Chips stretch to fill their line, so that long labels make an even block and counts line up. */
export function TickChip({ label, ticked, count, snug, ...props }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      style={[styles.target, !snug && styles.stretched]}
      {...props}
    >
      <View style={[styles.chip, ticked && styles.ticked]}>
        <Icon name={ticked ? 'checkmark' : 'add'} size={16} color={ticked ? 'accent' : 'outline'} />
        <Text variant="secondary" color={ticked ? 'accent' : 'ink'} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="meta" color={ticked ? 'accent' : 'muted'} style={styles.count}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', paddingVertical: 4 },
  stretched: { flexGrow: 1 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 8,
    paddingRight: 10,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.tint },
  label: { flexGrow: 1, flexShrink: 1 },
  count: { flexShrink: 0, fontVariant: ['tabular-nums'] },
}));
