import { memo, type ReactElement } from 'react';
import type { ColorRole } from '../../utils/theme/colors';
import { IconButton } from '../ui/IconButton';
import type { Star } from './useStar';

export const StarButton = memo(function StarButton({
  saved,
  label,
  toggle,
  color,
}: Star & { color?: ColorRole }): ReactElement {
  return (
    <IconButton
      icon={saved ? 'star' : 'star-outline'}
      color={saved ? 'accent' : color}
      label={label}
      onPress={toggle}
    />
  );
});
