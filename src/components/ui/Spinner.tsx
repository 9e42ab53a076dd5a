import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={useStrings('common')('loading')}
      color={useTheme().colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: 24 } });
