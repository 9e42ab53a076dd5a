import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import type { ColorRole } from '../../utils/theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface LabelProps {
  label: string;
  detail?: string;
  color?: ColorRole;
}

/** The words of a row in a list of settings. */
export function RowLabel({ label, detail, color }: LabelProps): ReactElement {
  return (
    <View style={rowStyles.words}>
      <Text color={color}>{label}</Text>
      {!!detail && (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  // The padding, taken back by the margin, keeps a focus ring clear of the words.
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    marginHorizontal: -8,
  },
  words: { flex: 1 },
});

interface LinkProps extends Action {
  value?: string;
  /** At the row's end; a chevron by default. */
  icon?: IconName;
  tone?: 'danger';
  role?: 'button' | 'link';
  disabled?: boolean;
}

export function LinkRow({
  label,
  value,
  icon = 'chevron-forward',
  tone,
  ...props
}: LinkProps): ReactElement {
  return (
    <Touchable style={rowStyles.row} {...props}>
      <RowLabel label={label} detail={value} color={tone} />
      <Icon name={icon} size={20} color={tone} />
    </Touchable>
  );
}

interface SwitchProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so the track is only drawn: a real one would be a second control. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  disabled,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowLabel label={label} detail={description} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = makeStyles((colors) => ({
  line: { height: 1, backgroundColor: colors.hairline },
  track: {
    width: 48,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.page },
}));
