import type { ReactElement } from 'react';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { RowLabel, rowStyles } from './RowLabel';
import { Touchable } from './Touchable';

interface Props extends Action {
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
}: Props): ReactElement {
  return (
    <Touchable style={rowStyles.row} {...props}>
      <RowLabel label={label} detail={value} color={tone} />
      <Icon name={icon} size={20} color={tone} />
    </Touchable>
  );
}
