import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useStrings } from '../../hooks/useStrings';
import type { GroupKind } from '../../types/api/selection';
import { describeGroup } from '../../utils/filters/describeSelection';
import { groupLabel } from '../../utils/filters/optionLabels';
import { GUTTER } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useChooser } from './ChooserContext';

interface Props {
  kind: GroupKind;
  open: boolean;
  onFold: (key: string) => void;
}

/** One of the four rows that the chooser opens on, stating its value. */
export function GroupRow({ kind, open, onFold }: Props): ReactElement {
  const t = useStrings('filters');
  const language = useLanguage();
  const { offer, selection } = useChooser('trailing');
  const value = useMemo(
    () => describeGroup(selection, offer.catalog, kind, language),
    [selection, offer, kind, language],
  );
  const label = groupLabel(offer.catalog, kind, language);
  return (
    <Touchable
      aria-label={`${label}: ${value ?? t('all')}`}
      aria-expanded={open}
      onPress={() => onFold(kind)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="cardTitle">{label}</Text>
        {/* One line while open, since a second would push the chips from under the finger. */}
        <Text
          variant="secondary"
          color={value ? 'accent' : 'muted'}
          numberOfLines={open ? 1 : undefined}
        >
          {value ?? t('all')}
        </Text>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="ink" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  words: { flex: 1 },
});
