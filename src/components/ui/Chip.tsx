import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { RADIUS, TARGET } from '../../utils/theme/metrics';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  selected?: boolean;
  /** A button with a cross, for a choice that a tap takes away. */
  removable?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  selected = false,
  removable = false,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const toggles = !removable;
  const color = selected ? 'accent' : 'ink';
  return (
    <Touchable
      role={toggles ? 'checkbox' : 'button'}
      aria-checked={toggles ? selected : undefined}
      style={styles.target}
      {...props}
    >
      {/* The tick's room is shared between both sides while it is off, so the width never changes. */}
      <View style={[styles.chip, selected ? styles.on : toggles && styles.roomForTick]}>
        {toggles && selected && <Icon name="checkmark" size={TICK} color="accent" />}
        <Text variant="secondary" color={color} style={styles.label}>
          {label}
        </Text>
        {removable && <Icon name="close" size={TICK} color={color} />}
      </View>
    </Touchable>
  );
}

const [TICK, GAP, PADDING] = [16, 4, 8];

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
  on: { backgroundColor: colors.tint, borderColor: colors.accent },
  roomForTick: { paddingHorizontal: PADDING + (TICK + GAP) / 2 },
  label: { flexShrink: 1 },
}));
