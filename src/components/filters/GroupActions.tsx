import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import type { GroupKind } from '../../types/api/selection';
import { explainKey, isFlatGroup } from '../../utils/filters/buildChooserRows';
import { SELECTION_FIELDS } from '../../utils/matching/selection';
import { Text } from '../ui/Text';
import { useChooser } from './ChooserContext';
import { rowLayout } from './rowLayout';
import { TextAction } from './TextAction';
import { TickChip } from './TickChip';

interface Props {
  kind: GroupKind;
  explained: boolean;
  onFold: (key: string) => void;
}

export function GroupActions({ kind, explained, onFold }: Props): ReactElement {
  const t = useStrings('filters');
  const { selection, showCounts, perform } = useChooser();
  return (
    <View style={rowLayout.chips}>
      <TickChip
        snug
        label={t('selectAll')}
        aria-label={`${t('selectAll')}: ${t(`allOf.${kind}`)}`}
        ticked={selection[SELECTION_FIELDS[kind]].length === 0}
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
      {showCounts && (
        <Text variant="meta" color="muted" style={styles.legend}>
          {t('countsLegend')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ legend: { width: '100%', paddingVertical: 4 } });
