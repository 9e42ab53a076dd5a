import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { GUTTER, TARGET } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  hasConclusion: boolean;
  freeFullText: boolean;
  unfolded: boolean;
  onToggle: () => void;
}

/** Unfolds the conclusion in the list, and marks free full text. */
export const CardFooter = memo(function CardFooter({
  hasConclusion,
  freeFullText,
  unfolded,
  onToggle,
}: Props): ReactElement {
  const t = useStrings('article');
  return (
    <View style={styles.row}>
      {hasConclusion && (
        <Touchable aria-expanded={unfolded} onPress={onToggle} style={styles.toggle}>
          <Text variant="meta" strong color="accent">
            {t('parts.conclusion')}
          </Text>
          <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={14} color="accent" />
        </Touchable>
      )}
      {freeFullText && (
        <Text variant="meta" color="muted" style={styles.free}>
          {t('freeFullText')}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  toggle: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    outlineOffset: -2,
    paddingHorizontal: GUTTER,
  },
  free: { paddingHorizontal: GUTTER, paddingVertical: 12 },
});
