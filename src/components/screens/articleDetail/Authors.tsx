import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { TARGET } from '../../../utils/theme/metrics';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const NAMED = 3;

export function Authors({ names }: { names: string[] }): ReactElement | null {
  const t = useStrings('article');
  const [all, setAll] = useState(false);
  if (names.length === 0) return null;
  const others = names.length - NAMED;
  const line = (
    <Text variant="secondary" color="muted">
      {(all ? names : names.slice(0, NAMED)).join(', ')}
      {others > 0 && (
        <Text strong color="accent">
          {`  ${all ? t('fewerAuthors') : `+${others}`}`}
        </Text>
      )}
    </Text>
  );
  if (others <= 0) return line;
  return (
    <Touchable
      aria-expanded={all}
      accessibilityHint={all ? undefined : t('moreAuthors', { count: names.length })}
      onPress={() => setAll(!all)}
      style={styles.target}
    >
      {line}
    </Touchable>
  );
}

// The target reaches over the text around it, so that the line takes no more room than a plain one.
const styles = StyleSheet.create({
  target: { minHeight: TARGET, marginVertical: -14, paddingVertical: 14, zIndex: 1 },
});
