import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { RADIUS, TARGET, type ColorRole } from '../../utils/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

// White fails on the dark accent, so a filled button's label has the page's colour.
const LABEL_COLORS = {
  filled: 'page',
  danger: 'page',
  outlined: 'accent',
  text: 'accent',
} as const;

interface Props extends Action {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  'aria-expanded'?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  busy = false,
  ...props
}: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, styles[variant]]}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="cardTitle" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  filled: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: 12 },
  label: { flexShrink: 1, textAlign: 'center' },
}));

interface IconProps extends Action {
  icon: IconName;
  color?: ColorRole;
  /** Makes it a toggle, with the role of a checkbox. */
  checked?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'ink',
  checked,
  ...props
}: IconProps): ReactElement {
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      style={iconStyles.button}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const iconStyles = StyleSheet.create({
  button: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
