import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useLanguage';
import { useTheme } from '../../hooks/useTheme';
import { GUTTER } from '../../utils/theme/theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  icon?: IconName;
  action?: Action;
}

export function EmptyState({ title, message, icon, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      {icon && <Icon name={icon} size={32} color="outline" />}
      <Text variant="cardTitle" style={styles.words}>
        {title}
      </Text>
      {!!message && (
        <Text variant="secondary" color="muted" style={styles.words}>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button variant="outlined" {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 8, paddingHorizontal: GUTTER, paddingVertical: 56 },
  words: { maxWidth: 320, textAlign: 'center' },
  action: { maxWidth: '100%', marginTop: 12 },
});

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={useStrings('common')('loading')}
      color={useTheme().colors.accent}
      style={spinnerStyles.spinner}
    />
  );
}

const spinnerStyles = StyleSheet.create({ spinner: { padding: 24 } });
