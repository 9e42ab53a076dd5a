import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { RADIUS, TARGET } from '../../utils/theme/metrics';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Action {
  selected?: boolean;
  /** A button with a cross, for a choice that a tap takes away. */
  removable?: boolean;
  /** Selecting it hides articles, so it takes the notice's colours. */
  muting?: boolean;
  /** One of a list of options: it fills its line, so that the list is an even block. */
  stretched?: boolean;
  count?: string;
  'aria-label'?: string;
}

function iconOf({ selected, removable, muting, stretched }: Props): IconName | null {
  if (removable) return null;
  if (selected) return muting ? 'eye-off' : 'checkmark';
  if (!stretched) return null;
  return muting ? 'eye-outline' : 'add';
}

/** It has the same size on and off, so nothing moves under the finger. */
export function Chip(props: Props): ReactElement {
  const { label, selected = false, removable, muting, stretched, count, ...touchable } = props;
  const styles = useStyles();
  const lit = selected ? (muting ? 'notice' : 'accent') : null;
  const icon = iconOf(props);
  return (
    <Touchable
      role={removable ? 'button' : 'checkbox'}
      aria-checked={removable ? undefined : selected}
      style={[styles.target, stretched && styles.stretched]}
      {...touchable}
    >
      <View style={[styles.chip, lit && styles[lit], !icon && !removable && styles.roomForIcon]}>
        {icon && <Icon name={icon} size={ICON} color={lit ?? 'outline'} />}
        <Text variant="secondary" color={lit ?? 'ink'} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="meta" color={lit ?? 'muted'} style={styles.count}>
            {count}
          </Text>
        )}
        {removable && <Icon name="close" size={ICON} color={lit ?? 'ink'} />}
      </View>
    </Touchable>
  );
}

const [ICON, GAP, PADDING] = [16, 4, 8];

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TARGET, maxWidth: '100%', paddingVertical: 4 },
  stretched: { flexGrow: 1 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: PADDING,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
  },
  accent: { borderColor: colors.accent, backgroundColor: colors.tint },
  notice: { borderColor: colors.notice, backgroundColor: colors.noticeGround },
  roomForIcon: { paddingHorizontal: PADDING + (ICON + GAP) / 2 },
  label: { flexGrow: 1, flexShrink: 1 },
  count: { flexShrink: 0, paddingRight: 2, fontVariant: ['tabular-nums'] },
}));
