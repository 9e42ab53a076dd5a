import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { GUTTER } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';
import { useChooser } from './ChooserContext';

export function CountsLegend(): ReactElement | null {
  const t = useStrings('filters');
  if (!useChooser().showCounts) return null;
  return (
    <Text variant="meta" color="muted" style={styles.legend}>
      {t('countsLegend')}
    </Text>
  );
}

const styles = StyleSheet.create({ legend: { paddingHorizontal: GUTTER, paddingTop: 8 } });
