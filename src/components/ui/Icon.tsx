import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme } from '../../hooks/useTheme';
import type { ColorRole } from '../../utils/theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 22, color = 'muted' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={useTheme().colors[color]} aria-hidden />;
}
