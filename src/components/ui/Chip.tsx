import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { RADIUS, TARGET } from '../../utils/theme/theme';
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
  /** Only a word until it is selected, for where many stand in a column. */
  quiet?: boolean;
  count?: string;
  'aria-label'?: string;
}

function iconOf({ selected, removable, muting, stretched, quiet }: Props): IconName | null {
  if (removable || quiet) return null;
  if (selected) return muting ? 'eye-off' : 'checkmark';
  if (!stretched) return null;
  return muting ? 'eye-outline' : 'add';
}

/** It has the same size on and off, so nothing moves under the finger. */
export function Chip(props: Props): ReactElement {
  const {
    label,
    selected = false,
    removable,
    muting,
    stretched,
    quiet,
    count,
    ...touchable
  } = props;
  const styles = useStyles();
  const lit = selected ? (muting ? 'notice' : 'accent') : null;
  const icon = iconOf(props);
  const plain = quiet ? (muting ? 'muted' : 'accent') : 'ink';
  return (
    <Touchable
      role={removable ? 'button' : 'checkbox'}
      aria-checked={removable ? undefined : selected}
      style={[styles.target, stretched && styles.stretched]}
      {...touchable}
    >
      <View
        style={[
          styles.chip,
          quiet ? styles.quiet : !icon && !removable && styles.roomForIcon,
          lit && styles[lit],
        ]}
      >
        {icon && <Icon name={icon} size={ICON} color={lit ?? 'outline'} />}
        <Text variant="secondary" strong={quiet} color={lit ?? plain} style={styles.label}>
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
  quiet: { minWidth: TARGET, borderColor: 'transparent' },
  accent: { borderColor: colors.accent, backgroundColor: colors.tint },
  notice: { borderColor: colors.notice, backgroundColor: colors.noticeGround },
  roomForIcon: { paddingHorizontal: PADDING + (ICON + GAP) / 2 },
  label: { flexGrow: 1, flexShrink: 1 },
  count: { flexShrink: 0, paddingHorizontal: 2, fontVariant: ['tabular-nums'] },
}));
