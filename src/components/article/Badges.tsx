import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import type { CardData } from '../../utils/articles/toCardData';
import { Text } from '../ui/Text';

interface Props {
  data: Pick<CardData, 'design' | 'phase' | 'size' | 'topics'>;
  /** The topics beyond these are counted: "+2". */
  mostTopics?: number;
  /** Fills the design's badge, for an article that leads its day. */
  solid?: boolean;
}

export function Badges({ data, mostTopics = Infinity, solid }: Props): ReactElement | null {
  const styles = useStyles();
  const { design, phase, size, topics } = data;
  if (!design && !phase && !size && topics.length === 0) return null;
  return (
    <View style={styles.row}>
      {!!design && (
        <Text
          variant="meta"
          strong
          color={solid ? 'page' : 'accent'}
          style={solid ? styles.solid : styles.design}
        >
          {design}
        </Text>
      )}
      {!!phase && (
        <Text variant="meta" strong style={styles.phase}>
          {phase}
        </Text>
      )}
      {!!size && (
        <Text variant="meta" strong style={styles.size}>
          {size}
        </Text>
      )}
      {/* Keyed by place, so that a recycled card reuses its chips. */}
      {topics.slice(0, mostTopics).map((topic, place) => (
        <View key={place} style={styles.together}>
          <Text variant="meta" color="muted" style={styles.topic}>
            {topic}
          </Text>
          {place === mostTopics - 1 && topics.length > mostTopics && (
            <Text variant="meta" color="muted">
              {`+${topics.length - mostTopics}`}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const badge = {
  maxWidth: '100%',
  paddingHorizontal: 7,
  paddingVertical: 1,
  borderWidth: 1,
  borderRadius: 4,
} as const;

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 4 },
  design: { ...badge, borderColor: colors.tint, backgroundColor: colors.tint },
  solid: { ...badge, borderColor: colors.accent, backgroundColor: colors.accent },
  size: { paddingHorizontal: 2 },
  phase: { ...badge, borderColor: colors.outline },
  together: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  topic: { ...badge, flexShrink: 1, borderColor: colors.hairline },
}));
