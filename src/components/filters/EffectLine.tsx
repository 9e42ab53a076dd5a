import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CountsState } from '../../hooks/useCounts';
import { useStrings } from '../../hooks/useStrings';
import type { Filters } from '../../types/api/catalog';
import { describeEffect } from '../../utils/filters/describeEffect';
import { TARGET } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

// Large text can wrap the full wording until it crowds out the list.
const TALLEST_FULL_WORDING = 100;

interface Props extends CountsState {
  catalog: Filters;
  brief?: boolean;
  /** Makes the line open and close the latest titles. */
  latest?: { open: boolean; onPress: () => void };
}

/** "About 23 articles a week". It fades to muted while it still speaks of an earlier selection. */
export function EffectLine({ counts, stale, catalog, brief, latest }: Props): ReactElement {
  const t = useStrings('filters');
  const [tooTall, setTooTall] = useState(false);
  const words = describeEffect(counts, stale, catalog, t);
  const short = brief || tooTall;
  useAnnouncement(stale ? undefined : words.headline);
  const expandable = latest && !!counts?.latest.length;
  return (
    <View
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > TALLEST_FULL_WORDING && setTooTall(true)
      }
      style={styles.line}
    >
      <View role="status" aria-live="polite" aria-busy={stale} style={styles.words}>
        <Text
          variant="cardTitle"
          color={stale || !counts ? 'muted' : 'ink'}
          numberOfLines={short ? 2 : undefined}
        >
          {short ? (words.brief ?? words.headline) : words.headline}
        </Text>
        {!short && (
          <Text variant="meta" color="muted">
            {words.detail}
          </Text>
        )}
      </View>
      {expandable && (
        <Touchable
          aria-label={t('latest')}
          aria-expanded={latest.open}
          onPress={latest.onPress}
          style={styles.latest}
        >
          <Icon name={latest.open ? 'chevron-down' : 'chevron-up'} size={18} color="accent" />
          <Text variant="meta" strong color="accent" maxFontSizeMultiplier={1.3}>
            {t('titles')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
  latest: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
