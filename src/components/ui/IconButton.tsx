import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorRole } from '../../utils/theme/colors';
import { TARGET } from '../../utils/theme/metrics';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props extends Action {
  icon: IconName;
  color?: ColorRole;
  /** Makes it a toggle, with the role of a checkbox. */
  checked?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, color = 'ink', checked, ...props }: Props): ReactElement {
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={checked}
      style={styles.button}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
