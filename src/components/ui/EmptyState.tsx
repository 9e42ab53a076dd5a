import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../utils/theme/metrics';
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
