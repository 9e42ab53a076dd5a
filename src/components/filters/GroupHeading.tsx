import type { ReactElement } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import type { GroupKind } from '../../types/api/selection';
import { groupLabel } from '../../utils/filters/optionLabels';
import { Text } from '../ui/Text';
import { useChooser } from './ChooserContext';
import { rowLayout } from './rowLayout';

export function GroupHeading({ kind }: { kind: GroupKind }): ReactElement {
  const language = useLanguage();
  return (
    <Text variant="overline" color="muted" heading={2} style={rowLayout.heading}>
      {groupLabel(useChooser('trailing').offer.catalog, kind, language)}
    </Text>
  );
}
