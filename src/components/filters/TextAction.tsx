import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TARGET } from '../../utils/theme/metrics';
import type { Action } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props extends Action {
  icon?: IconName;
  'aria-label'?: string;
  'aria-expanded'?: boolean;
}

/** A quiet button that sits in a line of chips. */
export function TextAction({ label, icon, ...props }: Props): ReactElement {
  return (
    <Touchable style={styles.action} {...props}>
      {icon && <Icon name={icon} size={18} color="accent" />}
      <Text variant="secondary" strong color="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  label: { flexShrink: 1 },
});
