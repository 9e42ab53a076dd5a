import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useStrings } from '../../hooks/useStrings';
import type { Widening } from '../../types/api/feed';
import { toSelection } from '../../utils/matching/selection';
import { GUTTER, TARGET } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useChooser } from './ChooserContext';

/** The one tap out of a selection that brings little or nothing. */
export function WideningBar({ widening }: { widening: Widening | 'several' }): ReactElement {
  const styles = useStyles();
  const t = useStrings('filters');
  const { perform } = useChooser('trailing');
  const several = widening === 'several';
  const label = several ? t('clearAll') : t(`allowAll.${widening.group}`, { count: widening.gain });
  const widen = (): void =>
    perform(
      several
        ? { type: 'fill', selection: toSelection({}), undoable: true }
        : { type: 'selectAll', kind: widening.group },
    );
  return (
    <View aria-live="polite" style={styles.bar}>
      <Text variant="secondary" color="notice" style={styles.words}>
        {t(several ? 'widenSeveral' : 'tooNarrow')}
      </Text>
      <Touchable onPress={widen} style={styles.action}>
        <Text variant="secondary" strong color="notice" style={styles.label}>
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.noticeGround,
  },
  words: { maxWidth: '100%' },
  action: { minHeight: TARGET, maxWidth: '100%', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
}));
