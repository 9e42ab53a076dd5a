import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import type { GroupKind } from '../../types/api/selection';
import { explainKey, isFlatGroup } from '../../utils/filters/buildChooserRows';
import { SELECTION_FIELDS } from '../../utils/matching/selection';
import { Chip } from '../ui/Chip';
import { useChooser } from './ChooserContext';
import { rowLayout } from './rowLayout';
import { TextAction } from './TextAction';

interface Props {
  kind: GroupKind;
  explained: boolean;
  onFold: (key: string) => void;
}

export function GroupActions({ kind, explained, onFold }: Props): ReactElement {
  const t = useStrings('filters');
  const { selection, perform } = useChooser();
  return (
    <View style={rowLayout.chips}>
      <Chip
        label={t('selectAll')}
        aria-label={`${t('selectAll')}: ${t(`allOf.${kind}`)}`}
        selected={selection[SELECTION_FIELDS[kind]].length === 0}
        onPress={() => perform({ type: 'selectAll', kind })}
      />
      <TextAction
        label={t('leaveSomeOut')}
        onPress={() => perform({ type: 'leaveSomeOut', kind })}
      />
      {isFlatGroup(kind) && (
        <TextAction
          label={t('explain')}
          icon={explained ? 'information-circle' : 'information-circle-outline'}
          aria-expanded={explained}
          onPress={() => onFold(explainKey(kind))}
        />
      )}
    </View>
  );
}
