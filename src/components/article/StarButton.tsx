import type { ReactElement } from 'react';
import type { ColorRole } from '../../utils/theme/colors';
import { IconButton } from '../ui/IconButton';
import type { Star } from './useStar';

export function StarButton({ star, color }: { star: Star; color?: ColorRole }): ReactElement {
  return (
    <IconButton
      icon={star.saved ? 'star' : 'star-outline'}
      color={star.saved ? 'accent' : color}
      label={star.label}
      onPress={star.toggle}
    />
  );
}
