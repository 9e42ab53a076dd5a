import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useStrings } from '../../hooks/useStrings';
import { GUTTER } from '../../utils/theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface TopBarProps {
  title?: string;
  onBack?: () => void;
  /** Icon buttons, at the right. */
  actions?: ReactNode;
}

export function TopBar({ title, onBack, actions }: TopBarProps): ReactElement | null {
  const t = useStrings('common');
  if (!title && !onBack && !actions) return null;
  return (
    <View style={[styles.bar, onBack && styles.withBack]}>
      {onBack && (
        <IconButton
          icon={Platform.OS === 'ios' ? 'chevron-back' : 'arrow-back'}
          label={t('back')}
          onPress={onBack}
        />
      )}
      <View style={styles.title}>
        {!!title && (
          <Text
            variant={onBack ? 'articleTitle' : 'screenTitle'}
            heading={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 4,
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
  withBack: { paddingLeft: 6 },
  title: { flex: 1 },
});
